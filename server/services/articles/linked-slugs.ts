import { articleHtml, sourcesMarkdown } from '../../../src/pipes/article-html';
import type { ArticleContent } from '../../interfaces/article-content';

/** The link names that an article's `article:` links point to, exactly as the app will read them. */
export function linkedSlugs({ bodyMarkdown, sources }: Pick<ArticleContent, 'bodyMarkdown' | 'sources'>): string[] {
  const html = articleHtml(bodyMarkdown) + articleHtml(sourcesMarkdown(sources));
  return [...new Set([...html.matchAll(/<a href="article:([^"]*)"/gi)].map(([, slug = '']) => slug))];
}
