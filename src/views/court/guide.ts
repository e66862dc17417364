import { ROUTES } from '@/interfaces/routes';

export const guide = (slug: string) => ({ name: ROUTES.article, params: { slug } });
