import { AUTHOR, CHILD, CHILD_ADMIN, CHILD_COACH, MEMBERS, type Row } from '../answers';

const ofChild = (s) => ({ childId: s.maya.id });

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
];
