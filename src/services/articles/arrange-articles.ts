import type { ArticleCard, ArticleKind } from '@/interfaces/article';
import type { Language } from '@/interfaces/language';
import { foldText } from '@/interfaces/typed-text';

/** One card for each article: the one in the reader's language, or else the other. */
export function inReadersLanguage<Card extends ArticleCard>(cards: Card[], language: Language): Card[] {
  const chosen = new Map<string, Card>();
  for (const card of cards) {
    if (card.language === language || !chosen.has(card.slug)) chosen.set(card.slug, card);
  }

  // An untranslated article joins its topic under the name that the translated ones give it.
  const topicNames = new Map<string, string>();
  for (const { slug, topic, language: written } of cards) {
    const translation = chosen.get(slug);
    if (written !== language && translation?.language === language) topicNames.set(topic, translation.topic);
  }
  return [...chosen.values()].map((card) =>
    card.language === language ? card : { ...card, topic: topicNames.get(card.topic) ?? card.topic },
  );
}

const compare = (one: string, other: string) => Number(one > other) - Number(one < other);
const newestFirst = (one: ArticleCard, other: ArticleCard) =>
  compare(other.asOf, one.asOf) || compare(one.slug, other.slug);

/** One tab's list. News and decisions come newest first. Guides keep the editors' order, each topic's together. */
export function listOfKind(cards: ArticleCard[], kind: ArticleKind): ArticleCard[] {
  const list = cards.filter((card) => card.kind === kind).sort(newestFirst);
  if (kind !== 'guide') return list;
  return groupByTopic(list.sort((one, other) => one.position - other.position)).flatMap((group) => group.cards);
}

export function groupByTopic(cards: ArticleCard[]): { topic: string; cards: ArticleCard[] }[] {
  const groups = new Map<string, { topic: string; cards: ArticleCard[] }>();
  for (const card of cards) {
    const key = foldText(card.topic);
    const group = groups.get(key) ?? { topic: card.topic, cards: [] };
    groups.set(key, group);
    group.cards.push(card);
  }
  return [...groups.values()];
}

/** Articles that are about the query come before those that only mention it, and guides before their equals. */
export function bestMatchesFirst(cards: ArticleCard[], query: string): ArticleCard[] {
  const words = queryWords(query);
  const holdsAll = (text: string) => words.every((word) => text.includes(word));
  function closeness({ title, summary, kind }: ArticleCard) {
    const places = [title, `${title} ${summary}`].map(foldText).filter(holdsAll).length;
    return places * 2 + Number(kind === 'guide');
  }
  return cards
    .map((card) => ({ card, closeness: closeness(card) }))
    .sort((one, other) => other.closeness - one.closeness || newestFirst(one.card, other.card))
    .map(({ card }) => card);
}

/** The different words of a text, as a search compares them. */
export function searchWords(text: string): string[] {
  return [...new Set(foldText(text).match(/[\p{L}\p{N}]+/gu))];
}

/** Without their commonest endings, so that "apelaciones" finds "apelar", and "hearings" finds "hearing". */
export function queryWords(query: string): string[] {
  return searchWords(query).map((word) => word.replace(/(?<=\p{L}{4})(?:cion(?:es)?|es|s)$/u, ''));
}
