export function savedANumbers(): Promise<string[]> {
  return Promise.resolve([]);
}
