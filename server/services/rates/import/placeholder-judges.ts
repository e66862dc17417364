/** Numbered desks, pairs of places, test entries, and a judge's spare code for visits. */
const NOT_ONE_PERSON = /[\d<>/]|\b[fl]?test\b|\((visiting|temp)/i;
const ROLE = /\b(judges?|ij|docket|calendar|clerical|code|visiting|detail|testing|training|unassigned|unknown)\b/i;

/** Whether an entry of EOIR's list of judges is a bookkeeping code. A few real names lack their comma. */
export function isPlaceholderJudge(name: string): boolean {
  return name === '' || NOT_ONE_PERSON.test(name) || (!name.includes(',') && ROLE.test(name));
}
