import { MEMBERS, type Row } from '../answers';

export const remindersRows: Row[] = [
  ['GET /reminders/sources', MEMBERS],
  ['PUT /reminders/held', MEMBERS, { body: { reminders: [] } }],
  ['GET /pushes', MEMBERS],
  ['PUT /pushes/token', MEMBERS, { body: { token: 'a-push-token' } }],
  ['DELETE /pushes/token', MEMBERS],
];
