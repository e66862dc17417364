import { ROUTES } from '@/interfaces/routes';

export const guide = (slug: string) => ({ name: ROUTES.article, params: { slug } });

export const filingForm = (courtCase: string) => ({ name: ROUTES.addDate, query: { kind: 'filing', courtCase } });
