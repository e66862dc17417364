import { and, desc, eq, getTableColumns, ilike, inArray, ne, or, sql, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { foldText } from '../../../src/interfaces/typed-text';
import type { ArticleContent } from '../../interfaces/article-content';
import { ROWS_PER_PAGE, type ArticleFilter, type ArticleState, type Publication } from '../../interfaces/console';
import type { Core, Database } from '../../interfaces/core';
import { NOW } from '../database/columns';
import { articles, ONE_PER_LANGUAGE } from '../database/schema/articles';
import { rootCause } from '../errors';
import { articleRow, isSameArticle } from './article-row';
import { linkedSlugs } from './linked-slugs';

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

async function write(tx: Database, content: ArticleContent, publication: Publication, seen?: Seen) {
  const publishedAt = publication instanceof Date ? publication : { now: NOW, asBefore: undefined }[publication];
  const row = { ...articleRow(content), publishedAt };
  if (!seen) return (await tx.insert(articles).values(row).returning({ id: articles.id }))[0];

  const [before] = await tx.select().from(articles).where(isAsSeen(seen)).for('update');
  if (!before) return undefined;
  await tx.update(articles).set(row).where(isAsSeen(seen));
  // A translation follows its original to a new link name.
  for (const other of await tx
    .select()
    .from(articles)
    .where(and(eq(articles.slug, before.slug), ne(articles.slug, content.slug)))) {
    const { slug, revision, searchText } = articleRow({ ...other, slug: content.slug });
    await tx.update(articles).set({ slug, revision, searchText }).where(eq(articles.id, other.id));
  }
  return { id: before.id };
}

export function createArticleEditing({ db }: Core) {
  /** The article, if it already stands just as this save would leave it: a button was pressed twice. */
  async function alreadySaved(content: ArticleContent, publication: Publication, seen?: Seen) {
    const [stored] = await db
      .select({ ...getTableColumns(articles), state })
      .from(articles)
      .where(
        seen ? eq(articles.id, seen.id) : and(eq(articles.slug, content.slug), eq(articles.language, content.language)),
      );
    if (!stored || !isSameArticle(stored, content)) return undefined;
    const isAsWanted =
      publication instanceof Date
        ? stored.publishedAt?.getTime() === publication.getTime()
        : publication === 'asBefore' || stored.state === 'published';
    return isAsWanted ? { id: stored.id } : undefined;
  }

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

    /** Those of the link names that no article has. */
    async unknownSlugs(slugs: string[]): Promise<string[]> {
      const known = await db.select({ slug: articles.slug }).from(articles).where(inArray(articles.slug, slugs));
      return slugs.filter((slug) => !known.some((article) => article.slug === slug));
    },

    async titlesLinkingTo(slug: string): Promise<string[]> {
      const link = `%article:${slug}%`;
      const mentions = or(ilike(articles.bodyMarkdown, link), sql`${articles.sources}::text ilike ${link}`);
      const rows = await db
        .select()
        .from(articles)
        .where(and(ne(articles.slug, slug), mentions))
        .orderBy(articles.title);
      return rows.filter((row) => linkedSlugs(row).includes(slug)).map(({ title }) => title);
    },

    /** `stale` means that another editor saved or deleted the article since it was seen. Nothing is written then. */
    async save(content: ArticleContent, publication: Publication, seen?: Seen) {
      try {
        const saved = await db.transaction((tx) => write(tx, content, publication, seen));
        return saved ?? (await alreadySaved(content, publication, seen)) ?? 'stale';
      } catch (error) {
        if (rootCause(error).constraint !== ONE_PER_LANGUAGE) throw error;
        return (await alreadySaved(content, publication, seen)) ?? 'slugTaken';
      }
    },

    /** Makes a draft of every language of the article. Their texts and revisions stay, so open forms can still be saved. */
    async withdraw(slug: string): Promise<void> {
      await db.update(articles).set({ publishedAt: null, updatedAt: NOW }).where(eq(articles.slug, slug));
    },

    /** False when the article is no longer as it was seen. */
    async delete(seen: Seen): Promise<boolean> {
      return (await db.delete(articles).where(isAsSeen(seen)).returning({ id: articles.id })).length > 0;
    },
  };
}

export type ArticleEditing = ReturnType<typeof createArticleEditing>;
export type SavedArticle = NonNullable<Awaited<ReturnType<ArticleEditing['find']>>>;
