import type { Route } from '../http/route';

export const reachRoutes: Route[] = [];
