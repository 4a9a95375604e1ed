import type { Job } from '../platform/jobRunner';

export const reminderJobs: Job[] = [];
