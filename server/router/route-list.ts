import type { App } from '../interfaces/http';
import type { Services } from '../services/service-list';
import { authRoutes } from './auth';
import { grantRateRoutes } from './grant-rates';
import { legalRoutes } from './legal';
import { profileRoutes } from './profile';
import { statusRoutes } from './status';
import { revenueCatRoutes, subscriptionRoutes } from './subscription';

export const ROUTES: ((app: App, services: Services) => void | Promise<void>)[] = [
  statusRoutes,
  authRoutes,
  profileRoutes,
  subscriptionRoutes,
  revenueCatRoutes,
  legalRoutes,
  grantRateRoutes,
];
