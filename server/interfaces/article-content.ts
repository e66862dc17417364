import { DateTime } from 'luxon';
import { z } from 'zod';
import { ARTICLE_KINDS } from '../../src/interfaces/article';
import { cleanText } from '../../src/interfaces/clean-text';
import { LANGUAGES } from '../../src/interfaces/language';
import { foldText } from '../../src/interfaces/typed-text';
import { articleHtml } from '../../src/pipes/article-html';

/** The position of a guide that was given none: after the others. */
export const UNORDERED = 1000;
const LONGEST_BODY = 20_000;
/** One long link, defined once, can be used thousands of times. */
const LONGEST_HTML = 200_000;
const LONGEST_KEYWORDS = 2000;
const DEEPEST_NESTING = 12;
const WIDEST_TABLE = 8;
const LONGEST_PARAGRAPH_MARKS = 300;

const typed = (missing: string) => z.string(missing).overwrite(cleanText).min(1, missing);

const atMost = (length: number) => `Use at most ${length.toLocaleString('en')} characters.`;

const line = (missing: string, longest: number) =>
  typed(missing)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .max(longest, { error: atMost(longest), abort: true });

const tidyKeywords = (text: string) =>
  cleanText(text)
    .split(/[,;\n]/)
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join(', ');

/**
 * The Markdown parser recurses on nesting, pads every row of a table to its full width, and is slow on long runs of
 * unmatched marks. Every phone would pay.
 */
function isPlainEnough(markdown: string): boolean {
  const nesting = (text: string) => /^(?:[\s>*+-]|\d+[.)])*/.exec(text)?.[0].match(/>|\S\s|\s{4}/g)?.length ?? 0;
  const columns = (text: string) => text.replace(/^\s*\||\|$/g, '').split('|').length;
  const marks = (text: string) => text.match(/[*_~`[\]]/g)?.length ?? 0;
  return (
    markdown.split('\n').every((text) => nesting(text) <= DEEPEST_NESTING && columns(text) <= WIDEST_TABLE) &&
    markdown.split(/\n\s*\n/).every((text) => marks(text) <= LONGEST_PARAGRAPH_MARKS)
  );
}
const TOO_INTRICATE = `Nest lists and quotes at most ${DEEPEST_NESTING} deep, give a table at most ${WIDEST_TABLE} columns, and use at most ${LONGEST_PARAGRAPH_MARKS} formatting marks in a paragraph.`;

const choice = <const Choices extends readonly string[]>(choices: Choices) => {
  const message = `Choose one of: ${choices.join(', ')}.`;
  return typed(message)
    .toLowerCase()
    .pipe(z.enum(choices, message) as z.ZodType<Choices[number], string>);
};

export const toSlug = (text: string) =>
  foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

const WRITE_A_DAY = 'Write the day as year-month-day, such as 2026-03-08.';

/** What an editor writes, whether in the console or in a file of the starting library. */
export const articleContentSchema = z.object({
  slug: line('Give the article a link name.', 120).overwrite(toSlug).min(1, 'Use letters or digits.'),
  language: choice(LANGUAGES),
  kind: choice(ARTICLE_KINDS),
  topic: line('Give the article a topic.', 60),
  position: z.preprocess(
    (value) => (value === '' || value === null ? undefined : value),
    z.coerce
      .number('Use a whole number.')
      .int('Use a whole number.')
      .min(0, 'Use 0 or more.')
      .max(9999, 'Use at most 9999.')
      .default(UNORDERED),
  ),
  title: line('Give the article a title.', 120),
  summary: line('Say in a sentence what the article is about.', 200),
  keywords: z
    .string('Write the words on one line, separated by commas.')
    .overwrite(tidyKeywords)
    .max(LONGEST_KEYWORDS, atMost(LONGEST_KEYWORDS))
    .default(''),
  bodyMarkdown: typed('Write the article.')
    .max(LONGEST_BODY, { error: atMost(LONGEST_BODY), abort: true })
    .refine(isPlainEnough, { error: TOO_INTRICATE, abort: true })
    .refine((markdown) => articleHtml(markdown).length <= LONGEST_HTML, 'Use fewer links, or a shorter table.'),
  sources: z
    .array(line('Write each source on one line.', 500).refine(isPlainEnough, TOO_INTRICATE), 'List the sources.')
    .min(1, 'Give at least one source.')
    .max(20, 'Give at most 20 sources.'),
  asOf: typed(WRITE_A_DAY)
    .regex(/^(19|2\d)\d\d-\d\d-\d\d$/, { error: WRITE_A_DAY, abort: true })
    .refine((day) => DateTime.fromISO(day).isValid, WRITE_A_DAY),
});
export type ArticleContent = z.infer<typeof articleContentSchema>;
