import type { Job } from '../platform/jobRunner';

export const moderationJobs: Job[] = [];
