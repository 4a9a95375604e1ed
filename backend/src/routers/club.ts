import type { Route } from '../http/route';

export const clubRoutes: Route[] = [];
