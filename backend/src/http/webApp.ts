import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_DIR } from '../platform/paths';
import { notFound } from '../platform/refusals';

const FINGERPRINTED = /[.-][0-9a-f]{32}\./;

/** Serves the web build. Any other page address gets the app, whose router takes it from there. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      void reply.header('cache-control', FINGERPRINTED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || /^\/(api\/|index\.html)/.test(request.url)) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
