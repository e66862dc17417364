import type { RouteRecordRaw } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';

export const accountTab: RouteRecordRaw = {
  path: 'account',
  name: ROUTES.account,
  component: () => import('@/views/account/AccountPage.vue'),
  meta: { account: 'shown' },
};

export const accountRoutes: RouteRecordRaw[] = [
  {
    path: '/sign-in',
    name: ROUTES.signIn,
    component: () => import('@/views/account/SignInPage.vue'),
    props: ({ query: { next } }) => ({ next: typeof next === 'string' && /^\/\w/.test(next) ? next : undefined }),
  },
  {
    path: '/delete-account',
    name: ROUTES.deleteAccount,
    component: () => import('@/views/account/DeleteAccountPage.vue'),
    meta: { account: 'needed' },
  },
];
