// @vitest-environment jsdom
import { describe, expect, it } from 'vitest';
import { statusDay, statusParagraphs, uscisWords } from './uscis-status';

describe("USCIS's message", () => {
  it('becomes paragraphs of text and links', () => {
    expect(
      statusParagraphs('Go to <a href="https://www.uscis.gov/x?a=1&amp;b=2"><b>it</b></a>.<br><br>Q &amp; A'),
    ).toEqual([
      [{ text: 'Go to ' }, { text: 'it', href: 'https://www.uscis.gov/x?a=1&b=2' }, { text: '.' }],
      [{ text: 'Q & A' }],
    ]);
  });

  it.each(['javascript:alert(1)', ' JaVaScRiPt:alert(1)', 'data:text/html,x', '#/delete-account', '//example.org'])(
    'keeps only the words of a link to %j',
    (href) => expect(statusParagraphs(`<a href="${href}">Tap</a>`)).toEqual([[{ text: 'Tap' }]]),
  );

  it('drops scripts, styles and pictures', () => {
    const html = 'Hi<script>alert(1)</script><style>p{}</style><img src=x onerror=alert(1)><svg><text>x</text></svg>';
    expect(statusParagraphs(html)).toEqual([[{ text: 'Hi' }]]);
  });

  it('falls back on English, and says so', () => {
    expect(uscisWords('Approved', 'Aprobado', 'es')).toEqual({ text: 'Aprobado', lang: 'es' });
    expect(uscisWords('Approved', null, 'es')).toEqual({ text: 'Approved', lang: 'en' });
  });
});

describe("a status's day", () => {
  const day = (statusDate, statusChangedAt) =>
    statusDay({ statusDate, statusChangedAt }, 'en-US', 'Pacific/Honolulu', (key, { day }) => `${key} ${day}`);

  it("is USCIS's calendar day in every zone", () => {
    expect(day('2026-10-06', '2026-10-09T02:00:00Z')).toBe('uscis.status.dated October 6, 2026');
  });

  it("is otherwise the day that we saw it, on the phone's clock", () => {
    expect(day(null, '2026-10-09T02:00:00Z')).toBe('uscis.status.seen October 8, 2026');
  });
});
