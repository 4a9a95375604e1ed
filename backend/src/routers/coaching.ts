import { draftCopy, roundToShare, stageChoice } from '@academy/contract/coaching';
import { pageQuery } from '@academy/contract/http';
import { listCoverage } from '../coaching/coverage';
import { shareRound, storeCopy } from '../coaching/drafts';
import { readSquadSheet } from '../coaching/squadSheet';
import { chooseStage } from '../coaching/stages';
import { route } from '../http/route';

export const coachingRoutes = [
  route(
    'GET /squads/:id/sheet',
    { summary: 'Read a squad’s players with their targets, last notes and your drafts', admits: 'members' },
    ({ ctx, viewer, params }) => readSquadSheet(ctx, viewer, params.id),
  ),
  route(
    'PUT /feedback/drafts',
    { summary: 'Save a device’s copy of a draft, unless another has changed it', admits: 'members', body: draftCopy },
    ({ ctx, viewer, body }) => storeCopy(ctx, viewer, body, 'draft'),
  ),
  route(
    'POST /feedback/rounds',
    { summary: 'Share several notes, each with its own family and once', admits: 'members', body: roundToShare },
    ({ ctx, viewer, body }) => shareRound(ctx, viewer, body.notes),
  ),
  route(
    'PUT /players/:id/stage',
    { summary: 'Choose the stage that a player’s notes are written for', admits: 'members', body: stageChoice },
    ({ ctx, viewer, params, body }) => chooseStage(ctx, viewer, params.id, body.stage),
  ),
  route(
    'GET /coverage',
    { summary: 'Count each squad’s players with recent feedback', admits: 'admins', query: pageQuery },
    ({ ctx, query }) => listCoverage(ctx, query),
  ),
];
