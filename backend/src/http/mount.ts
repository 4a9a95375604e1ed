import { RETRY_KEY_HEADER } from '@academy/contract/http';
import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';
import { admit } from '../access/standing';
import { viewerOfToken, type Viewer } from '../access/viewer';
import { answerOnce } from '../outbox/answerOnce';
import type { Spend } from '../platform/allowance';
import { write, type Context } from '../platform/context';
import { unauthenticated } from '../platform/refusals';
import { takingTurns } from '../platform/turns';
import { inCohorts } from './cohorts';
import { networkOf } from './network';
import type { Route } from './route';
import { assertPlain, parse, queryParser } from './validate';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export async function identify(
  ctx: Context,
  { admits }: Pick<Route, 'admits'>,
  request: FastifyRequest,
): Promise<Viewer | null> {
  if (admits === 'anyone') return null;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthenticated();
  const viewer = await viewerOfToken(ctx, token);
  admit(viewer, admits);
  return viewer;
}

function acceptForms(app: FastifyInstance, routes: Route[]): void {
  const urls = routes.filter((route) => route.ignoresForm).map((route) => `/api${route.path}`);
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (request, _body, done) =>
    done(urls.includes(request.routeOptions.url ?? '') ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}

export function mountRoutes(app: FastifyInstance, ctx: Context, routes: Route[], spend: Spend): void {
  // An upload that is waiting has not been read, so it takes no memory.
  const uploadsInTurn = takingTurns({ atOnce: 8, mayWait: 100 });
  const joinCohort = inCohorts();
  acceptForms(app, routes);
  app.decorateRequest('viewer', null);
  for (const route of routes) {
    const parseQuery = route.query && queryParser(route.query);
    app.route({
      method: route.method,
      url: `/api${route.path}`,
      // Before the body is read, so a stranger's upload costs nothing.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        if (route.method === 'GET') await joinCohort();
        request.viewer = await identify(ctx, route, request);
        if (request.viewer) spend(request.viewer.id);
        else if (route.method !== 'GET') spend(networkOf(request));
      },
      async handler(request, reply) {
        assertPlain(request.params);
        const call = {
          request,
          reply,
          params: request.params as Record<string, string>,
          body: route.body && parse(route.body, request.body),
          query: parseQuery?.(request.query),
        };
        const alone = (): Promise<unknown> => route.handle({ ...call, ctx, viewer: request.viewer });
        const result =
          route.method === 'GET' || route.ownTransaction
            ? await (request.viewer && request.isMultipart() ? uploadsInTurn(alone) : alone())
            : await write(ctx, async (tx) => {
                // Access may have changed while the body arrived or the write waited its turn.
                const viewer = await identify(tx, route, request);
                const handle = (): Promise<unknown> => route.handle({ ...call, ctx: tx, viewer });
                const retryKey = request.headers[RETRY_KEY_HEADER];
                if (!viewer || !retryKey) return handle();
                return answerOnce(tx, viewer.id, [retryKey, request.method, request.url, call.body], handle);
              });
        if (reply.statusCode === 200) reply.code(route.status ?? (result === undefined ? 204 : 200));
        return reply.send(result);
      },
    });
  }
}
