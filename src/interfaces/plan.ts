/** How many cases of each kind, court and USCIS, an account follows without Plus. */
export const FREE_CASE_LIMIT = 3;

export type CaseKind = 'court' | 'uscis';
