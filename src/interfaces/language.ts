export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, as a reader looks for it. */
export const LANGUAGE_NAMES: Record<Language, string> = { es: 'Español', en: 'English' };

/** The shape of the message files, which the language service merges in. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Messages {}

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<Messages>;

/** A `count` value also chooses the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;
