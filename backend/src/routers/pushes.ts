import type { Route } from '../http/route';

export const pushRoutes: Route[] = [];
