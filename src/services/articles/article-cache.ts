import type { Article } from '@/interfaces/api/articles';
import type { ArticleCard } from '@/interfaces/article';
import type { Language } from '@/interfaces/language';
import { useDatabase } from '@/services/storage/database';
import { queryWords, searchWords } from './arrange-articles';

// Each article is kept three ways, so that a list or a search never has to carry the full texts across the bridge.

export async function cachedRevisions(): Promise<number[]> {
  const rows = await useDatabase().query<{ revision: string }>('SELECT revision FROM article_cache');
  return rows.map(({ revision }) => Number(revision));
}

export async function cachedCards(): Promise<ArticleCard[]> {
  const rows = await useDatabase().query<{ card: string }>('SELECT card FROM article_cache');
  return rows.map(({ card }) => JSON.parse(card) as ArticleCard);
}

/** The article in the reader's language, or else in the other. */
export async function cachedArticle(slug: string, language: Language): Promise<Article | null> {
  const [row] = await useDatabase().query<{ json: string }>(
    'SELECT json FROM article_cache WHERE slug = ? ORDER BY language = ? DESC, fetched_at DESC LIMIT 1',
    [slug, language],
  );
  return row ? (JSON.parse(row.json) as Article) : null;
}

/**
 * The slug of each article that holds every word, with how far into it the last one is. Either language counts, since
 * people type English terms from their notices.
 */
export async function searchCache(search: string): Promise<Map<string, number>> {
  const words = queryWords(search);
  // The furthest place is null when a word is missing. SQLite's max needs two arguments to compare within a row.
  const depth = `max(${['0', '0', ...words.map(() => 'nullif(instr(words, ?), 0)')].join(', ')})`;
  const rows = await useDatabase().query<{ slug: string; depth: number }>(
    `SELECT slug, min(${depth}) AS depth FROM article_cache GROUP BY slug HAVING depth NOT NULL`,
    words,
  );
  return new Map(rows.map((row) => [row.slug, row.depth]));
}

export function cacheArticles(articles: Article[], fetchedAt: string): Promise<void> {
  return useDatabase().write(
    articles.map((article) => {
      const { id, revision, slug, language, kind, topic, position, title, summary, asOf, bodyMarkdown } = article;
      const card: ArticleCard = { slug, language, kind, topic, position, title, summary, asOf };
      const words = searchWords(`${title} ${summary} ${topic} ${bodyMarkdown.replace(/\]\([^()\s]*\)/g, '')}`).join(
        ' ',
      );
      return {
        statement: `INSERT OR REPLACE INTO article_cache (id, revision, slug, language, fetched_at, card, words, json) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        values: [id, String(revision), slug, language, fetchedAt, JSON.stringify(card), words, JSON.stringify(article)],
      };
    }),
  );
}

export function uncacheRevisions(revisions: number[]): Promise<void> {
  return useDatabase().write(
    revisions.map((revision) => ({
      statement: 'DELETE FROM article_cache WHERE revision = ?',
      values: [String(revision)],
    })),
  );
}
