import type { Core } from '../../interfaces/core';
import { RateBook } from './rate-book';
import { publishedImport, publishedImportId, readCounts } from './rate-rows';
import { addSample, sourceOf, startingBook } from './shipped-rates';

/** Holds the published figures in memory. The old ones go on answering while new ones load. */
export function createRates({ db }: Core) {
  let loaded: { importId: number | undefined; book: RateBook } | undefined;
  let refreshing: Promise<RateBook> | undefined;
  let showsSample = false;

  async function load(): Promise<RateBook> {
    if (loaded && loaded.importId === (await publishedImportId(db))) return loaded.book;

    const published = await publishedImport(db);
    const book = published
      ? new RateBook(sourceOf(published.through, { from: published.firstYear, to: published.lastYear }))
      : startingBook();
    if (published) {
      for await (const counts of readCounts(db, published.id)) book.add(counts, published.names);
      // A newer import may have begun to remove these rows meanwhile.
      if (published.id !== (await publishedImportId(db))) return load();
    }
    if (showsSample) addSample(book);
    loaded = { importId: published?.id, book };
    return book;
  }

  const refresh = () => (refreshing ??= load().finally(() => (refreshing = undefined)));

  return {
    refresh,
    book: async () => loaded?.book ?? refresh(),
    /** For the demo, before it listens. */
    showSample() {
      showsSample = true;
    },
  };
}
