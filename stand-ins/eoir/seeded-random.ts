export type Random = ReturnType<typeof seededRandom>;

/** The same choices for the same seed (a 32-bit xorshift). */
export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  const fraction = () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (share: number) => fraction() < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
    /** Favours the first items, as a few countries and years hold most real cases. */
    pickEarly: <Item>(items: readonly Item[]) => items[Math.floor(fraction() ** 4 * items.length)] as Item,
  };
}
