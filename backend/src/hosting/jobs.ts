import type { Job } from '../platform/jobRunner';

export const hostingJobs: Job[] = [];
