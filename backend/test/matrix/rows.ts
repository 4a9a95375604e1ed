import { photo } from './scene';
import { appCode, askedCode, knownPassword, newPassword, recoveryCode, roster, secondStep } from './steps';

interface Details {
  /** The name of the scene's record whose id fills the path. */
  id?: string;
  /** These two take a value, or a function of the scene and the caller. */
  query?: unknown;
  body?: unknown;
  /** Further set-up, the same for every caller. */
  given?: (scene) => Promise<unknown>;
}

/**
 * Answers are in the order of CALLERS. With seven, nobody and the suspended guardian get 401, and the rest are:
 * guardian, squadGuardian, otherGuardian, coach, otherCoach, coachGuardian, admin.
 */
export type Row = [name: string, answers: string, details?: Details];

const ANYONE = 'ok ok ok ok ok ok ok ok ok';
const MEMBERS = 'ok ok ok ok ok ok ok';
const SIGNS_IN = `403 403 ${MEMBERS}`;
const STAFF = '403 403 403 ok ok ok ok';
const ADMIN = '403 403 403 403 403 403 ok';
const SQUAD = 'ok ok 404 ok 404 ok ok';
const SQUAD_STAFF = '403 403 404 ok 404 403 ok';
const SQUAD_ADMIN = '403 403 404 403 404 403 ok';
const CHILD = 'ok 404 404 ok 404 ok ok';
const CHILD_ADMIN = '403 404 404 403 404 403 ok';
const CHILD_COACH = '403 404 404 ok 404 403 403';
const CHILD_GUARDIANS = 'ok 404 404 403 404 ok 403';
const ACCOUNT_ADMIN = '403 404 404 404 404 404 ok';
const BOOKING = 'ok 404 404 404 404 ok ok';
const THREAD = 'ok 404 404 ok 404 404 ok';
const AUTHOR = '404 404 404 ok 404 404 404';
const CLOSED = '403 403 403 403 403 403 403 403 403';

const setup = { token: 'spent', clubName: 'Rovers', timeZone: 'UTC', displayName: 'Jo', email: 'jo@example.org' };
const child = (s) => ({ firstName: 'Noor', lastInitial: 'A', birthYear: 2017, squadId: s.u10.id });
const report = (s) => ({ messageId: s.message.id, reason: 'Unkind' });
const message = (s) => ({ conversationId: s.thread.id, text: 'See you there', clientId: 'one' });
const rsvp = (s) => ({ eventId: s.event.id, childId: s.maya.id, answer: 'not_going' });
const withCoach = (s) => ({ withUserId: s.coach.id, childId: s.maya.id });
const withGuardian = (s) => ({ withUserId: s.guardian.id, childId: s.maya.id });
const ofChild = (s) => ({ childId: s.maya.id });
const archiveChild = (s) => s.admin.post(`/children/${s.maya.id}/archive`, { endAccess: false });
const refreshToken = (_s, me) => ({ refreshToken: me.refreshToken });

export const ROWS: Row[] = [
  ['GET /health', ANYONE],
  ['GET /setup', CLOSED, { query: { token: 'spent' } }],
  ['POST /setup', CLOSED, { body: setup }],

  ['GET /auth/club', ANYONE],
  ['POST /auth/request-code', SIGNS_IN, { body: (_s, me) => ({ email: me.email }) }],
  ['POST /auth/verify-code', SIGNS_IN, { body: askedCode }],
  ['POST /auth/login', SIGNS_IN, { body: knownPassword }],
  ['POST /auth/two-step', `400 400 ${MEMBERS}`, { body: secondStep }],
  ['POST /auth/refresh', MEMBERS, { body: refreshToken }],
  ['POST /auth/logout', ANYONE, { body: refreshToken }],
  ['GET /auth/password', MEMBERS],
  ['PUT /auth/password', MEMBERS, { body: newPassword }],

  ['GET /two-step', MEMBERS],
  ['POST /two-step/offer', MEMBERS],
  ['POST /two-step/confirm', MEMBERS, { body: appCode }],
  ['POST /two-step/recovery-codes', MEMBERS, { body: recoveryCode }],
  ['POST /two-step/turn-off', MEMBERS, { body: recoveryCode }],
  ['GET /club/two-step', ADMIN],
  ['PUT /club/two-step', ADMIN, { body: { requiredOfCoaches: true } }],
  ['DELETE /users/:id/two-step', ADMIN, { id: 'guardian', given: (s) => recoveryCode(s, s.guardian) }],
  ['GET /devices', MEMBERS],
  ['DELETE /devices', MEMBERS],
  ['DELETE /devices/:id', 'ok 404 404 404 404 404 404', { id: 'device' }],
  ['GET /users/:id/security', ADMIN, { id: 'guardian' }],
  ['DELETE /users/:id/sign-ins', ADMIN, { id: 'guardian' }],

  ['GET /club', MEMBERS],
  ['GET /club/time-zones', ADMIN],
  ['PATCH /club', ADMIN, { body: { name: 'Rovers' } }],
  ['GET /users/me', MEMBERS],
  ['PATCH /users/me', MEMBERS, { body: { reminderLeadMin: 30 } }],
  ['GET /users', ADMIN],
  ['POST /users', ADMIN, { body: { email: 'new@example.org', role: 'admin' } }],
  ['GET /users/:id', 'ok 404 404 404 404 404 ok', { id: 'guardian' }],
  ['PATCH /users/:id', ACCOUNT_ADMIN, { id: 'guardian', body: { role: 'admin' } }],
  ['GET /children', MEMBERS],
  ['POST /children', ADMIN, { body: child }],
  ['GET /children/:id', CHILD, { id: 'maya' }],
  ['PATCH /children/:id', CHILD_ADMIN, { id: 'maya', body: (_s, me) => ({ guardianIds: [me.id] }) }],
  ['GET /squads', MEMBERS],
  ['POST /squads', ADMIN, { body: { name: 'U9', ageGroup: 'U9' } }],
  ['GET /squads/:id', SQUAD, { id: 'u10' }],
  ['PATCH /squads/:id', SQUAD_ADMIN, { id: 'u10', body: (_s, me) => ({ coachIds: [me.id] }) }],
  ['DELETE /squads/:id', '404 404 404 404 404 404 ok', { id: 'emptySquad' }],
  ['DELETE /squads/:id', '403 403 404 403 404 403 409', { id: 'u10' }],

  ['POST /users/:id/invitation', ADMIN, { id: 'invited' }],
  ['DELETE /users/:id/invitation', ADMIN, { id: 'invited' }],
  ['PUT /users/:id/email', ADMIN, { id: 'guardian', body: { email: 'corrected@example.org' } }],
  ['POST /children/:id/archive', ADMIN, { id: 'maya', body: {} }],
  ['POST /children/:id/restore', ADMIN, { id: 'maya', given: archiveChild }],
  ['POST /children/move', ADMIN, { body: (s) => ({ childIds: [s.maya.id], squadId: s.u14.id }) }],
  ['GET /audit', ADMIN],

  ['GET /club/rules', MEMBERS],
  ['PUT /club/rules', ADMIN, { body: { rules: 'Be kind.', welfareContact: '' } }],
  ['POST /club/rules/acceptance', MEMBERS, { body: { version: 1 } }],
  ['GET /users/me/deletion-request', MEMBERS],
  ['PUT /users/me/deletion-request', 'ok ok ok ok ok ok 409'],
  ['DELETE /users/me/deletion-request', MEMBERS],
  ['GET /deletion-requests', ADMIN],
  ['GET /families/:id', ADMIN, { id: 'guardian' }],
  ['POST /families/:id/export', ADMIN, { id: 'guardian' }],
  ['DELETE /families/:id', ADMIN, { id: 'guardian' }],

  ['GET /roster/template', ADMIN],
  ['POST /roster/preview', ADMIN, { body: roster }],
  ['POST /roster/import', ADMIN, { body: roster }],
  ['GET /roster/invitations', ADMIN],
  ['POST /roster/invitations', ADMIN],

  ['GET /posts', MEMBERS],
  ['POST /posts', '403 403 403 ok 403 403 ok', { body: (s) => s.drafts.post }],
  ['POST /posts', ADMIN, { body: (s) => ({ ...s.drafts.post, audience: { all: true } }) }],
  ['GET /posts/:id', SQUAD, { id: 'post' }],
  ['PATCH /posts/:id', SQUAD_STAFF, { id: 'post', body: { title: 'Boots' } }],
  ['PATCH /posts/:id', SQUAD_ADMIN, { id: 'post', body: { pinned: true } }],
  ['DELETE /posts/:id', SQUAD_STAFF, { id: 'post' }],
  ['POST /images', STAFF, { body: photo }],
  ['GET /images/pending', ADMIN],
  ['GET /images/:id', SQUAD, { id: 'image' }],
  ['GET /images/:id', '404 404 404 ok 404 404 ok', { id: 'pendingImage' }],
  ['PATCH /images/:id', ADMIN, { id: 'pendingImage', body: { action: 'approve' } }],

  ['GET /events', MEMBERS],
  ['GET /events', CHILD, { query: ofChild }],
  ['GET /events', MEMBERS, { query: (s) => ({ squadId: s.u10.id }) }],
  ['POST /events', '403 403 403 ok 403 403 ok', { body: (s) => s.drafts.event }],
  ['GET /events/:id', SQUAD, { id: 'event' }],
  ['PATCH /events/:id', SQUAD_STAFF, { id: 'event', body: { status: 'cancelled' } }],
  ['GET /events/:id/attendance', SQUAD_STAFF, { id: 'event' }],
  ['GET /rsvps', SQUAD, { query: (s) => ({ eventId: s.event.id }) }],
  ['PUT /rsvps', CHILD_GUARDIANS, { body: rsvp }],

  ['GET /sessions', MEMBERS],
  ['POST /sessions', ADMIN, { body: (s) => s.drafts.session }],
  ['GET /sessions/:id', SQUAD, { id: 'session' }],
  ['PATCH /sessions/:id', SQUAD_ADMIN, { id: 'session', body: { status: 'cancelled' } }],
  ['GET /bookings', MEMBERS],
  ['GET /bookings', MEMBERS, { query: (s) => ({ sessionId: s.session.id }) }],
  ['POST /bookings', CHILD_GUARDIANS, { body: (s) => ({ sessionId: s.emptySession.id, childId: s.maya.id }) }],
  ['GET /bookings/:id', BOOKING, { id: 'booking' }],
  ['PATCH /bookings/:id', BOOKING, { id: 'booking', body: { status: 'cancelled' } }],

  ['GET /reminders/sources', MEMBERS],
  ['PUT /reminders/held', MEMBERS, { body: { reminders: [] } }],
  ['GET /pushes', MEMBERS],
  ['PUT /pushes/token', MEMBERS, { body: { token: 'a-push-token' } }],
  ['DELETE /pushes/token', MEMBERS],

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

  ['GET /conversations', MEMBERS, { query: { scope: 'club' } }],
  ['GET /conversations/contacts', MEMBERS],
  ['POST /conversations', 'ok 404 404 404 404 ok 404', { body: withCoach }],
  ['POST /conversations', '404 404 404 ok 404 404 ok', { body: withGuardian }],
  ['GET /conversations/:id', THREAD, { id: 'thread' }],
  ['GET /conversations/:id/messages', THREAD, { id: 'thread' }],
  ['GET /reports', ADMIN],
  ['POST /reports', THREAD, { body: report }],
  ['PATCH /reports/:id', ADMIN, { id: 'report', body: { action: 'remove' } }],
  ['SOCKET join', THREAD, { body: (s) => ({ conversationId: s.thread.id }) }],
  ['SOCKET message:send', 'ok 404 404 ok 404 404 403', { body: message }],
  ['SOCKET report:create', THREAD, { body: report }],
];
