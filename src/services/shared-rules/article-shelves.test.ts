import fc from 'fast-check';
import { expect, it } from 'vitest';
import { changesFor, planUpdate, REVISION_RANGE, shelfSums } from './article-shelves';

// Real revisions are uniformly random, so the generator must not favour small or neighbouring numbers.
const revisions = (size) => fc.noBias(fc.uniqueArray(fc.integer(REVISION_RANGE), { ...size, size: 'max' }));

it('brings any phone level with any library, downloading only what it lacks', () => {
  fc.assert(
    fc.property(revisions({ maxLength: 300 }), fc.nat(300), fc.nat(300), (all, one, other) => {
      const [held, published] = [all.slice(0, one), all.slice(other)];
      const { download, remove } = planUpdate(held, changesFor(shelfSums(held), published));
      expect(download).toEqual(published.filter((revision) => !held.includes(revision)));
      expect(remove).toEqual(held.filter((revision) => !published.includes(revision)));
    }),
  );
});

it('lists nothing when nothing changed, and a small part of 2,000 articles after one edit', () => {
  const [[edited, ...held]] = fc.sample(revisions({ minLength: 2001, maxLength: 2001 }), 1);
  expect(changesFor(shelfSums(held), held)).toEqual({ shelves: [], revisions: [] });
  expect(changesFor(shelfSums(held), [edited, ...held.slice(1)]).revisions.length).toBeLessThan(200);
});
