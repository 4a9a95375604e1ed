import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { authJobs } from './auth/jobs';
import { feedJobs } from './feed/jobs';
import { hostingJobs } from './hosting/jobs';
import { openClub, type ClubParts } from './hosting/openClub';
import { buildHttpApp } from './http/app';
import { attachSockets } from './live/attach';
import { relayThrough } from './live/relay';
import { liveOver, serveSockets } from './live/sockets';
import { socketSweepJob } from './live/sweep';
import { moderationJobs } from './moderation/jobs';
import { emailDeliveryJob } from './outbox/emailDelivery';
import { mailerFor, type Mailer } from './outbox/mailer';
import { pushDeliveryJob, socketPushAdapter, type PushAdapter } from './outbox/pushDelivery';
import { tidyOutboxJob } from './outbox/tidy';
import { createAllowance } from './platform/allowance';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import { createJobRunner, type JobRunner } from './platform/jobRunner';
import { gatherEmail } from './reminders/gather';
import { reminderJobs } from './reminders/jobs';
import { routes } from './routers';
import { chatEvents } from './routers/chat';

interface ServerParts extends Omit<ClubParts, 'live' | 'wake'> {
  mailer?: Mailer;
  pushAdapter?: PushAdapter;
}

export interface ClubServer {
  ctx: Context;
  app: FastifyInstance;
  jobs: JobRunner;
  /** Answers with the address. Jobs start apart from it. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

export async function createClubServer(config: Config, parts: ServerParts = {}): Promise<ClubServer> {
  const io = new Server();
  const { ctx, pool } = await openClub(config, { ...parts, live: liveOver(io), wake: (name) => jobs.wake(name) });
  const mailer = parts.mailer ?? mailerFor(config);
  // Deliveries come last, so that one pass sends what the others queue.
  const jobs: JobRunner = createJobRunner(ctx, [
    ...authJobs,
    ...feedJobs,
    ...moderationJobs,
    socketSweepJob(io),
    ...reminderJobs,
    ...hostingJobs,
    tidyOutboxJob,
    pushDeliveryJob(parts.pushAdapter ?? socketPushAdapter),
    emailDeliveryJob(mailer, gatherEmail),
  ]);
  const spend = createAllowance(ctx.now);
  const app = await buildHttpApp(ctx, routes, spend);
  const closeRelay = pool && (await relayThrough(pool, io, ctx.log));
  const closeSockets = attachSockets(io, app.server, ctx);
  const finishEvents = serveSockets(io, ctx, chatEvents, spend);

  return {
    ctx,
    app,
    jobs,
    async listen() {
      const address = await app.listen({ port: config.port, host: config.host });
      config.port = (app.server.address() as AddressInfo).port;
      return address;
    },
    async close() {
      await Promise.all([app.close(), finishEvents().then(closeSockets)]);
      await jobs.stop();
      closeRelay?.();
      mailer.close();
      await ctx.db.destroy();
    },
  };
}
