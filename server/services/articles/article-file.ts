import { isMap, isScalar, isSeq, parseDocument, YAMLParseError } from 'yaml';
import { type ArticleContent, articleContentSchema } from '../../interfaces/article-content';
import { OperatorError } from '../errors';

const FILE_NAME = /^(?<slug>.+)\.(?<language>[a-z]{2})\.md$/i;
const FRONT_MATTER = /^\s*---[ \t]*\n(?<fields>.*?\n)---[ \t]*(?:\n|$)(?<bodyMarkdown>.*)/s;
const LARGEST_FILE = 100_000;
/** Above what the fields' own limits allow. The YAML parser is slow to describe the faults of a long line. */
const LONGEST_FIELDS = 14_000;

const fileFields = articleContentSchema.strict();

/** In these a " #" is part of the words, as in "Rule #2", where YAML would start a comment. */
const WORDED_FIELDS = ['title', 'summary', 'topic', 'keywords', 'sources'];

function readFields(yaml: string): unknown {
  // Every value is text in the failsafe schema, so a title such as "2026" or "No" stays as it was written.
  const document = parseDocument(yaml, { schema: 'failsafe', logLevel: 'error' });
  if (document.errors[0]) throw document.errors[0];
  const fields = isMap(document.contents) ? WORDED_FIELDS.map((name) => document.get(name, true)) : [];
  for (const words of fields.flatMap((field) => (isSeq(field) ? field.items : [field]))) {
    if (!isScalar(words) || words.type !== 'PLAIN' || !words.range) continue;
    words.value = String(words.value) + yaml.slice(words.range[1], yaml.indexOf('\n', words.range[1]));
  }
  return document.toJS();
}

/** Reads `<slug>.<language>.md`: YAML fields between two lines of `---`, then the article in Markdown. */
export function readArticleFile(name: string, bytes: Uint8Array): ArticleContent {
  const refuse = (reason: string) => new OperatorError(`Article file ${name}: ${reason}`);

  const named = FILE_NAME.exec(name)?.groups;
  if (!named) throw refuse('name it like appeals.es.md.');
  if (bytes.length > LARGEST_FILE) throw refuse(`keep it under ${LARGEST_FILE} bytes.`);

  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (/[\0\ufffd]/.test(text)) throw refuse('save it as UTF-8.');

  const { fields, bodyMarkdown } = FRONT_MATTER.exec(text)?.groups ?? {};
  if (fields === undefined) throw refuse('start it with its fields between two lines of "---".');
  if (fields.length > LONGEST_FIELDS) throw refuse(`keep its fields under ${LONGEST_FIELDS} characters.`);

  let header: unknown;
  try {
    header = readFields(fields);
  } catch (error) {
    throw refuse(error instanceof YAMLParseError ? error.message : 'its fields are not plain YAML.');
  }

  const read = fileFields.safeParse({ ...(header as object), ...named, bodyMarkdown });
  if (read.success) return read.data;
  throw refuse(read.error.issues.map(({ path, message }) => `${path.join('.')} - ${message}`).join(' '));
}
