import type { Job } from '../interfaces/core';
import { housekeepingJob } from './jobs/housekeeping';
import { rateImportJob, rateRefreshJob } from './rates/rate-jobs';
import type { Services } from './service-list';

export function listJobs(services: Services): Job[] {
  return [housekeepingJob(services), rateRefreshJob(services.rates), rateImportJob(services)];
}
