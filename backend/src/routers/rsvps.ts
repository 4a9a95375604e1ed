import type { Route } from '../http/route';

export const rsvpRoutes: Route[] = [];
