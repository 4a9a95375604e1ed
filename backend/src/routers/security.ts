import type { Route } from '../http/route';

export const securityRoutes: Route[] = [];
