import type { Job } from '../platform/jobRunner';

export const feedJobs: Job[] = [];
