import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ArticleContent } from '../../interfaces/article-content';
import { readArticleFile } from './article-file';

export async function readStartingLibrary(folder: string): Promise<ArticleContent[]> {
  const names = (await readdir(folder)).filter((name) => /^[^.].*\.md$/i.test(name));
  return Promise.all(names.map(async (name) => readArticleFile(name, await readFile(join(folder, name)))));
}
