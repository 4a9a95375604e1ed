import type { Route } from '../http/route';

export const imageRoutes: Route[] = [];
