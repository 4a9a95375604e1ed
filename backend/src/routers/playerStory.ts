import type { Route } from '../http/route';

export const playerStoryRoutes: Route[] = [];
