import { PASSING_FAULTS } from '@academy/contract/http';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { Spend } from '../platform/allowance';
import type { Context } from '../platform/context';
import { hangUpWhenDrained } from './drain';
import { BODY_LIMIT_BYTES, explain } from './explain';
import { mountRoutes } from './mount';
import type { Route } from './route';
import { addSecurityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

const RETRY_AFTER_SECONDS = 5;

export async function buildHttpApp(ctx: Context, routes: Route[], spend: Spend): Promise<FastifyInstance> {
  function refuse(error: unknown, _request: unknown, reply: FastifyReply): void {
    const refusal = explain(error, ctx.log);
    if (PASSING_FAULTS.includes(refusal.code)) reply.header('retry-after', RETRY_AFTER_SECONDS);
    void reply.code(refusal.status).type('application/json').send(refusal.body);
  }

  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: ctx.config.trustProxy,
    requestTimeout: 120_000,
    return503OnClosing: false,
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  hangUpWhenDrained(app);
  addSecurityHeaders(app, ctx.config);
  await app.register(cookie);
  await app.register(multipart);
  mountRoutes(app, ctx, routes, spend);
  await serveWebApp(app);
  return app;
}
