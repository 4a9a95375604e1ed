import type { Route } from '../http/route';

export const squadRoutes: Route[] = [];
