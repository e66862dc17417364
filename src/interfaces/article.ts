import type { Language } from './language';

export const ARTICLE_KINDS = ['news', 'guide', 'decision'] as const;
export type ArticleKind = (typeof ARTICLE_KINDS)[number];

/** How many sums a phone sends to learn what changed: see services/shared-rules/article-shelves.ts. */
export const SHELVES = 32;
export const ARTICLES_PER_DOWNLOAD = 50;

/** The guides that other screens link to. The app can say their gist before it has downloaded them. */
export const LINKED_GUIDES = [
  'checking-your-hearing',
  'hearing-day',
  'missed-hearing',
  'changing-your-address',
  'appeals',
  'asylum-clock',
  'uscis-statuses',
  'fingerprints',
  'fees',
  'ice-check-ins',
  'detained-relative',
  'family-plan',
  'free-help',
] as const;

export function isLinkedGuide(slug: string): slug is (typeof LINKED_GUIDES)[number] {
  return LINKED_GUIDES.some((guide) => guide === slug);
}

/** What a list needs of an article. The two languages of one article share a slug. */
export interface ArticleCard {
  slug: string;
  language: Language;
  kind: ArticleKind;
  topic: string;
  /** Guides with lower numbers come first. */
  position: number;
  title: string;
  summary: string;
  /** The day up to which the facts were checked, as YYYY-MM-DD. */
  asOf: string;
}

/** All the HTML that an article may hold, in the app and in the editors' preview. None of it loads or runs anything. */
export const ARTICLE_MARKUP = {
  tags: 'p br hr h3 h4 strong em del code pre blockquote ul ol li a table thead tbody tr th td'.split(' '),
  attributes: ['href', 'start'],
  links: /^(?:https?|mailto|tel|article):/i,
};
