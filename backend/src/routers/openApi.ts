import { describeApi } from '../http/openApi';
import { route, type Route } from '../http/route';

export function openApiRoute(allRoutes: () => Route[]): Route {
  let document: string | undefined;
  return route('GET /openapi.json', { summary: 'Read this description', admits: 'anyone' }, async ({ reply }) => {
    reply.type('application/json');
    return (document ??= JSON.stringify(describeApi(allRoutes())));
  });
}
