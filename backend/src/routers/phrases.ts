import type { Route } from '../http/route';

export const phraseRoutes: Route[] = [];
