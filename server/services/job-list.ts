import type { Job } from '../interfaces/core';
import { housekeepingJob } from './jobs/housekeeping';
import type { Services } from './service-list';

export function listJobs(services: Services): Job[] {
  return [housekeepingJob(services)];
}
