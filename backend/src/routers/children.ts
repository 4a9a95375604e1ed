import type { Route } from '../http/route';

export const childRoutes: Route[] = [];
