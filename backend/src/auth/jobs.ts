import type { Job } from '../platform/jobRunner';

export const authJobs: Job[] = [];
