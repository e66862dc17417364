const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Making a formatter costs far more than using one, and a list needs the same few for every row. */
export function dateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, format);
  return format;
}
