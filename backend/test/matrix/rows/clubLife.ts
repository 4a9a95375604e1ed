import {
  ADMIN,
  BOOKING,
  CHILD,
  CHILD_GUARDIANS,
  MEMBERS,
  SQUAD,
  SQUAD_ADMIN,
  SQUAD_STAFF,
  STAFF,
  THREAD,
  type Row,
} from '../answers';
import { photo } from '../scene';

const report = (s) => ({ messageId: s.message.id, reason: 'Unkind' });
const message = (s) => ({ conversationId: s.thread.id, text: 'See you there', clientId: 'one' });
const rsvp = (s) => ({ eventId: s.event.id, childId: s.maya.id, answer: 'not_going' });
const withCoach = (s) => ({ withUserId: s.coach.id, childId: s.maya.id });
const withGuardian = (s) => ({ withUserId: s.guardian.id, childId: s.maya.id });
const ofChild = (s) => ({ childId: s.maya.id });

export const clubLifeRows: Row[] = [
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
