import type { Job } from '../platform/jobRunner';
import { reminderCoverJob } from './cover';

export const reminderJobs: Job[] = [reminderCoverJob];
