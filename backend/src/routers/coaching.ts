import type { Route } from '../http/route';

export const coachingRoutes: Route[] = [];
