import type { Route } from '../http/route';

export const unsubscribeRoutes: Route[] = [];
