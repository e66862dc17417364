import { DateTime } from 'luxon';
import { cleanText } from '../../../src/interfaces/clean-text';
import { articleContentSchema, toSlug, UNORDERED, type ArticleContent } from '../../interfaces/article-content';
import { articleFormSchema, type ArticleForm, type Publication } from '../../interfaces/console';
import type { SavedArticle } from './article-editing';

const PUBLICATIONS = { preview: 'asBefore', save: 'asBefore', publish: 'now', withdraw: 'never' } as const;
const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";

type FormReading = { content: ArticleContent; publication: Publication } | { errors: Record<string, string> };

function scheduledFor(saved: SavedArticle | undefined, { zone }: DateTime): string {
  return saved?.publishedAt ? DateTime.fromJSDate(saved.publishedAt, { zone }).toFormat(WALL_CLOCK) : '';
}

/** `now` is in the editors' time zone. */
export function readArticleForm(form: ArticleForm, now: DateTime, saved?: SavedArticle): FormReading {
  const read = articleContentSchema.safeParse({
    ...form,
    slug: toSlug(form.slug) || toSlug(form.title),
    sources: cleanText(form.sources)
      .split('\n')
      .map((line) => line.replace(/^\s*[-*•](\s|$)/, ''))
      .filter(Boolean),
  });
  const issues = read.error?.issues.toReversed() ?? [];
  const errors = Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]));
  // The link name will come from the title, once there is one.
  if (errors.title && !form.slug) delete errors.slug;

  const later = DateTime.fromFormat(form.publishAt, WALL_CLOCK, { zone: now.zone });
  if (form.action === 'schedule' && !(later > now)) errors.publishAt = 'Choose a day and a time in the future.';
  // Saving must not look as if it had taken a time that only Schedule takes.
  if (form.action === 'save' && form.publishAt !== '' && form.publishAt !== scheduledFor(saved, now)) {
    errors.publishAt = 'Press Schedule to use this time, or clear it.';
  }

  if (!read.success || errors.publishAt) return { errors };
  return { content: read.data, publication: form.action === 'schedule' ? later.toJSDate() : PUBLICATIONS[form.action] };
}

export function formOf(saved: SavedArticle, now: DateTime): ArticleForm {
  return articleFormSchema.parse({
    ...saved,
    position: saved.position === UNORDERED ? '' : String(saved.position),
    sources: saved.sources.join('\n'),
    publishAt: saved.state === 'scheduled' ? scheduledFor(saved, now) : '',
  });
}

/** A translation starts as a copy of its original, to be typed over. */
export function newForm(now: DateTime, original?: SavedArticle): ArticleForm {
  if (!original) return articleFormSchema.parse({ language: 'es', kind: 'news', asOf: now.toISODate() });
  return { ...formOf(original, now), language: original.language === 'es' ? 'en' : 'es', revision: 0, publishAt: '' };
}
