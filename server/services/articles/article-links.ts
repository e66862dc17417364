import { isLinkedGuide } from '../../../src/interfaces/article';
import type { ArticleContent } from '../../interfaces/article-content';
import type { ArticleEditing, SavedArticle } from './article-editing';
import { linkedSlugs } from './linked-slugs';

const quoted = (names: string[]) => names.map((name) => `“${name}”`).join(', ');

async function renamingProblem(editing: ArticleEditing, saved: SavedArticle, withTranslation: boolean) {
  if (isLinkedGuide(saved.slug)) return `The app’s screens link to “${saved.slug}”. Keep that name.`;
  const linking = await editing.titlesLinkingTo(saved.slug);
  if (linking.length > 0)
    return `Keep the name “${saved.slug}”, or first take the links to it out of ${quoted(linking)}.`;
  if (saved.translation && !withTranslation) {
    return `The translation is named “${saved.slug}”, and the two would no longer be a pair. Keep that name, or tick “Rename the translation too”.`;
  }
  return undefined;
}

/** By field, what would leave a link broken: one of this article's, or one that leads to it. */
export async function linkProblems(
  editing: ArticleEditing,
  content: ArticleContent,
  { saved, withTranslation }: { saved?: SavedArticle; withTranslation: boolean },
): Promise<Record<string, string>> {
  const problems: Record<string, string> = {};
  const fields = { bodyMarkdown: { ...content, sources: [] }, sources: { ...content, bodyMarkdown: '' } };
  for (const [field, text] of Object.entries(fields)) {
    const missing = await editing.unknownSlugs(linkedSlugs(text).filter((slug) => slug !== content.slug));
    if (missing.length > 0) problems[field] = `No article has the link name ${quoted(missing)}. Correct the link.`;
  }
  const renaming = saved && saved.slug !== content.slug && (await renamingProblem(editing, saved, withTranslation));
  return renaming ? { ...problems, slug: renaming } : problems;
}
