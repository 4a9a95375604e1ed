import type { Route } from '../http/route';

export const feedbackRoutes: Route[] = [];
