import { and, desc, eq, getTableColumns, ne, sql, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { foldText } from '../../../src/interfaces/typed-text';
import type { ArticleContent } from '../../interfaces/article-content';
import { ROWS_PER_PAGE, type ArticleFilter, type ArticleState, type Publication } from '../../interfaces/console';
import type { Core } from '../../interfaces/core';
import { NOW } from '../database/columns';
import { articles, ONE_PER_LANGUAGE } from '../database/schema/articles';
import { rootCause } from '../errors';
import { articleRow } from './article-row';

const translations = alias(articles, 'translations');
const isTranslation = and(eq(translations.slug, articles.slug), ne(translations.language, articles.language));

const stateOf = (publishedAt: Column) =>
  sql<ArticleState>`case when ${publishedAt} <= now() then 'published' when ${publishedAt} > now() then 'scheduled' else 'draft' end`;
const state = stateOf(articles.publishedAt);
const translation = { id: translations.id, state: stateOf(translations.publishedAt) };

const FILTERS: Record<ArticleFilter, SQL | undefined> = {
  all: undefined,
  published: eq(state, 'published'),
  scheduled: eq(state, 'scheduled'),
  draft: eq(state, 'draft'),
  untranslated: sql`(${translation.id} is null or (${state} = 'published' and ${translation.state} <> 'published'))`,
};

/** Which article, and the revision of it that the editor was looking at. */
interface Seen {
  id: string;
  revision: number;
}
const isAsSeen = ({ id, revision }: Seen) => and(eq(articles.id, id), eq(articles.revision, revision));

export function createArticleEditing({ db }: Core) {
  return {
    async list({ show, search, page }: { show: ArticleFilter; search: string; page: number }) {
      const { id, title, kind, topic, language, asOf, searchText } = articles;
      const words = foldText(search).match(/[\p{L}\p{N}]+/gu) ?? [];
      const rows = await db
        .select({ id, title, kind, topic, language, asOf, state, translation })
        .from(articles)
        .leftJoin(translations, isTranslation)
        .where(and(FILTERS[show], ...words.map((word) => sql`strpos(${searchText}, ${word}) > 0`)))
        .orderBy(desc(articles.updatedAt), articles.position, articles.slug, language)
        .limit(ROWS_PER_PAGE + 1)
        .offset((page - 1) * ROWS_PER_PAGE);
      return { rows: rows.slice(0, ROWS_PER_PAGE), hasMore: rows.length > ROWS_PER_PAGE };
    },

    async find(id: string) {
      const [row] = await db
        .select({ ...getTableColumns(articles), state, translation })
        .from(articles)
        .leftJoin(translations, isTranslation)
        .where(eq(articles.id, id));
      return row;
    },

    async topics(): Promise<string[]> {
      const rows = await db.selectDistinct({ topic: articles.topic }).from(articles).orderBy(articles.topic);
      return rows.map(({ topic }) => topic);
    },

    /** `stale` means that another editor saved or deleted the article since it was seen. Nothing is written then. */
    async save(content: ArticleContent, publication: Publication, seen?: Seen) {
      const publishedAt =
        publication instanceof Date ? publication : { now: NOW, never: null, asBefore: undefined }[publication];
      const row = { ...articleRow(content), publishedAt };
      try {
        const [saved] = await (seen
          ? db.update(articles).set(row).where(isAsSeen(seen)).returning({ id: articles.id })
          : db.insert(articles).values(row).returning({ id: articles.id }));
        return saved ?? 'stale';
      } catch (error) {
        if (rootCause(error).constraint === ONE_PER_LANGUAGE) return 'slugTaken';
        throw error;
      }
    },

    /** False when the article is no longer as it was seen. */
    async delete(seen: Seen): Promise<boolean> {
      return (await db.delete(articles).where(isAsSeen(seen)).returning({ id: articles.id })).length > 0;
    },
  };
}

export type SavedArticle = NonNullable<Awaited<ReturnType<ReturnType<typeof createArticleEditing>['find']>>>;
