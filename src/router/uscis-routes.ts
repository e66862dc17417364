import type { RouteRecordRaw } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';

const form = () => import('@/views/uscis/UscisFormPage.vue');
const meta = { account: 'needed' } as const;

export const uscisTab: RouteRecordRaw = {
  path: 'uscis',
  name: ROUTES.uscis,
  component: () => import('@/views/uscis/UscisListPage.vue'),
  meta: { account: 'shown' },
};

export const uscisRoutes: RouteRecordRaw[] = [
  { path: '/uscis/add', name: ROUTES.addUscisCase, component: form, meta },
  {
    path: '/uscis/:id',
    name: ROUTES.uscisCase,
    component: () => import('@/views/uscis/UscisCasePage.vue'),
    props: true,
    meta,
  },
  { path: '/uscis/:id/edit', name: ROUTES.editUscisCase, component: form, props: true, meta },
];
