import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { Context } from '../platform/context';
import { BODY_LIMIT_BYTES, explain } from './explain';
import { mountRoutes } from './mount';
import type { Route } from './route';
import { addSecurityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

export async function buildHttpApp(ctx: Context, routes: Route[]): Promise<FastifyInstance> {
  function refuse(error: unknown, _request: unknown, reply: FastifyReply): void {
    const refusal = explain(error, ctx.log);
    void reply.code(refusal.status).type('application/json').send(refusal.body);
  }

  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: ctx.config.trustProxy,
    requestTimeout: 120_000,
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  addSecurityHeaders(app, ctx.config);
  await app.register(cookie);
  await app.register(multipart);
  mountRoutes(app, ctx, routes);
  await serveWebApp(app);
  return app;
}
