import { newAnswer, seasonReportQuery } from '@academy/contract/playerStory';
import { targetsQuery } from '@academy/contract/targets';
import { route } from '../http/route';
import { readReportContent } from '../seasonReport/content';
import { printReport } from '../seasonReport/print';
import { removeAnswer, sendAnswer } from '../story/answers';
import { readStoryNote } from '../story/page';
import { markRead } from '../story/reads';
import { listTargets } from '../story/targets';

export const playerStoryRoutes = [
  route(
    'GET /players/:id/targets',
    { summary: 'List a player’s targets of one status, latest first', admits: 'members', query: targetsQuery },
    ({ ctx, viewer, params, query }) => listTargets(ctx, viewer, params.id, query),
  ),
  route(
    'GET /players/:id/report',
    { summary: 'Download a player’s season report as a PDF', admits: 'members', query: seasonReportQuery },
    async ({ ctx, viewer, params, query, reply }) => {
      const content = await readReportContent(ctx, viewer, params.id, query.season);
      const pdf = await printReport(content);
      reply.type('application/pdf');
      reply.header('content-disposition', `attachment; filename*=UTF-8''${encodeURIComponent(content.fileName)}`);
      return pdf;
    },
  ),
  route(
    'GET /feedback/:id/story',
    { summary: 'Read one note with the targets it reviews and the child’s answers', admits: 'members' },
    ({ ctx, viewer, params }) => readStoryNote(ctx, viewer, params.id),
  ),
  route(
    'PUT /feedback/:id/read',
    { summary: 'As a guardian, mark a note as read', admits: 'members' },
    ({ ctx, viewer, params }) => markRead(ctx, viewer, params.id),
  ),
  route(
    'POST /feedback/:id/answers',
    {
      summary: 'As a guardian, send the child’s answer to a note’s question',
      admits: 'members',
      body: newAnswer,
      status: 201,
      ownTransaction: true,
    },
    ({ ctx, viewer, params, body }) => sendAnswer(ctx, viewer, params.id, body.text),
  ),
  route(
    'DELETE /answers/:id',
    { summary: 'As an admin, remove a child’s answer', admits: 'members' },
    ({ ctx, viewer, params }) => removeAnswer(ctx, viewer, params.id),
  ),
];
