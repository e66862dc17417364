import { Marked } from 'marked';

const escapeHtml = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const markdown = new Marked({
  breaks: true,
  // HTML that an editor types is shown as typed, so "<your name>" does not vanish.
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    // A picture would tell its host who is reading.
    image: ({ text }) => escapeHtml(text),
    checkbox: ({ checked }) => (checked ? '☑ ' : '☐ '),
    heading({ tokens, depth }) {
      // The article's title is an h2.
      const level = depth > 2 ? 4 : 3;
      return `<h${level}>${this.parser.parseInline(tokens)}</h${level}>\n`;
    },
  },
});

/** An article's Markdown as HTML. Sanitise the result with ARTICLE_MARKUP before it enters a page. */
export function articleHtml(source: string): string {
  return markdown.parse(source, { async: false });
}

/** More than a phone's screen holds. */
const OPENING_LETTERS = 900;

/** The first paragraphs, which are drawn before the rest. */
export function openingOf(source: string): string {
  const end = source.indexOf('\n\n', OPENING_LETTERS);
  return end < 0 ? source : source.slice(0, end);
}

export function sourcesMarkdown(sources: string[]): string {
  return sources.map((source) => `- ${source}`).join('\n');
}
