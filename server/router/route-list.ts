import type { App } from '../interfaces/http';
import type { Services } from '../services/service-list';
import { articleRoutes } from './articles';
import { authRoutes } from './auth';
import { deleteAccountRoutes } from './delete-account';
import { grantRateRoutes } from './grant-rates';
import { legalRoutes } from './legal';
import { consoleRoutes } from './console/console';
import { consultationRoutes, consultationTermsRoutes } from './consultations';
import { profileRoutes } from './profile';
import { statusRoutes } from './status';
import { revenueCatRoutes, subscriptionRoutes } from './subscription';
import { uscisRoutes } from './uscis';

export const ROUTES: ((app: App, services: Services) => void | Promise<void>)[] = [
  statusRoutes,
  authRoutes,
  profileRoutes,
  subscriptionRoutes,
  revenueCatRoutes,
  legalRoutes,
  deleteAccountRoutes,
  uscisRoutes,
  grantRateRoutes,
  articleRoutes,
  consultationTermsRoutes,
  consultationRoutes,
  consoleRoutes,
];
