import { ADMIN, MEMBERS, SQUAD_STAFF, THREAD, type Row } from '../answers';

const ANYONE_WITH_A_BAD_LINK = '404 404 404 404 404 404 404 404 404';

export const remindersRows: Row[] = [
  ['GET /reminders/sources', MEMBERS],
  ['PUT /reminders/held', MEMBERS, { body: { reminders: [] } }],
  ['GET /events/:id/reach', SQUAD_STAFF, { id: 'event' }],
  ['GET /reach', ADMIN],
  ['GET /reach/mail', ADMIN],
  ['PUT /conversations/:id/read', THREAD, { id: 'thread', body: { seq: 1 } }],
  ['GET /unsubscribe', ANYONE_WITH_A_BAD_LINK, { query: (s) => ({ token: `${s.guardian.id}.forged` }) }],
  ['POST /unsubscribe', ANYONE_WITH_A_BAD_LINK, { query: (s) => ({ token: `${s.guardian.id}.forged` }) }],
  ['GET /pushes', MEMBERS],
  ['PUT /pushes/token', MEMBERS, { body: { token: 'a-push-token' } }],
  ['DELETE /pushes/token', MEMBERS],
];
