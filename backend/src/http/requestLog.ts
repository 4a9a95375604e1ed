import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** A line names the route and never the address, which can hold ids, searches and tokens. */
export function logRequests(app: FastifyInstance, log: Logger): void {
  if (!log.isLevelEnabled('debug')) return;
  app.addHook('onResponse', async ({ method, routeOptions, viewer }, { statusCode, elapsedTime }) => {
    const line = {
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
      userId: viewer?.id,
    };
    log.debug(line, 'request');
  });
}
