import { ADMIN, AUTHOR, CHILD, CHILD_ADMIN, CHILD_COACH, MEMBERS, SQUAD_STAFF, STAFF, type Row } from '../answers';

const ofChild = (s) => ({ childId: s.maya.id });
const copyOfNote = (s) => ({ ...s.drafts.note, draftKey: 'note:1', copyId: 'phone', baseRevision: 0 });
const phrase = { stage: 'early', kind: 'strengths', corner: 'social', text: 'Shared the ball' };

export const coachingRows: Row[] = [
  ['GET /players', MEMBERS],
  ['GET /players', MEMBERS, { query: (s) => ({ squadId: s.u10.id }) }],
  ['GET /players/:id/feedback', CHILD, { id: 'maya' }],
  ['GET /feedback', MEMBERS],
  ['GET /feedback', MEMBERS, { query: ofChild }],
  ['POST /feedback', CHILD_COACH, { body: (s) => s.drafts.note }],
  ['GET /feedback/:id', CHILD, { id: 'note' }],
  ['GET /feedback/:id', AUTHOR, { id: 'draft' }],
  ['PATCH /feedback/:id', CHILD_COACH, { id: 'note', body: { title: 'Shooting' } }],
  ['PATCH /feedback/:id', AUTHOR, { id: 'draft', body: { visibility: 'shared' } }],
  ['DELETE /feedback/:id', CHILD_ADMIN, { id: 'note' }],
  ['DELETE /feedback/:id', AUTHOR, { id: 'draft' }],
  ['GET /feedback/:id/versions', CHILD_ADMIN, { id: 'note' }],
  ['GET /squads/:id/sheet', SQUAD_STAFF, { id: 'u10' }],
  ['PUT /feedback/drafts', CHILD_COACH, { body: copyOfNote }],
  ['POST /feedback/rounds', CHILD_COACH, { body: (s) => ({ notes: [copyOfNote(s)] }) }],
  ['PUT /players/:id/stage', CHILD_COACH, { id: 'maya', body: { stage: 'early' } }],
  ['GET /coverage', ADMIN],
  ['GET /phrases', STAFF],
  ['POST /phrases', STAFF, { body: phrase }],
  ['PUT /phrases/:id', ADMIN, { id: 'phrase', body: phrase }],
  ['DELETE /phrases/:id', ADMIN, { id: 'phrase' }],
];
