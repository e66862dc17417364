import type { RouteRecordRaw } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';

// Each of these screens keeps its filters in the address: `?country=GT&period=2025`.

export const judgesTab: RouteRecordRaw = {
  path: 'judges',
  name: ROUTES.judges,
  component: () => import('@/views/judges/JudgesPage.vue'),
};

export const rateRoutes = (['judges', 'courts'] as const).map<RouteRecordRaw>((kind) => ({
  path: `/rates/${kind}/:code`,
  name: kind === 'judges' ? ROUTES.judgeRates : ROUTES.courtRates,
  component: () => import('@/views/judges/RateDetailPage.vue'),
  props: ({ params }) => ({ kind, code: params.code }),
}));
