import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ArticleContent } from '../../interfaces/article-content';
import type { Database } from '../../interfaces/core';
import { NOW } from '../database/columns';
import { articles, loadedArticles } from '../database/schema/articles';
import { packageFile } from '../package-files';
import { readArticleFile } from './article-file';
import { articleRow } from './article-row';

export async function readStartingLibrary(): Promise<ArticleContent[]> {
  const folder = packageFile('data/articles');
  const names = (await readdir(folder)).filter((name) => /^[^.].*\.md$/i.test(name)).sort();
  return Promise.all(names.map(async (name) => readArticleFile(name, await readFile(join(folder, name)))));
}

const nameOf = ({ slug, language }: ArticleContent) => `${slug}.${language}`;

/** Publishes each shipped article the first time that this database meets it. From then on it is the editors'. */
export async function loadStartingLibrary(db: Database): Promise<void> {
  const library = await readStartingLibrary();
  if (library.length === 0) return;
  await db.transaction(async (tx) => {
    const claimed = await tx
      .insert(loadedArticles)
      .values(library.map((article) => ({ name: nameOf(article) })))
      .onConflictDoNothing()
      .returning();
    const rows = library
      .filter((article) => claimed.some(({ name }) => name === nameOf(article)))
      .map((article) => ({ ...articleRow(article), publishedAt: NOW }));
    if (rows.length === 0) return;
    await tx
      .insert(articles)
      .values(rows)
      .onConflictDoNothing({ target: [articles.slug, articles.language] });
  });
}
