import { AUTHOR, CHILD, CHILD_GUARDIANS, type Row } from '../answers';

const ANSWER = { text: 'Words of the answer' };

async function answered(s) {
  s.answer = (await s.guardian.post(`/feedback/${s.note.id}/answers`, ANSWER)).body;
}

/** Its author sees a draft and is not the family. To everyone else it is missing. */
const FAMILY_ACT_ON_DRAFT = '404 404 404 403 404 404 404';

export const playerStoryRows: Row[] = [
  ['GET /players/:id/targets', CHILD, { id: 'maya' }],
  ['GET /players/:id/report', CHILD, { id: 'maya' }],
  ['GET /feedback/:id/story', CHILD, { id: 'note' }],
  ['GET /feedback/:id/story', AUTHOR, { id: 'draft' }],
  ['PUT /feedback/:id/read', CHILD_GUARDIANS, { id: 'note' }],
  ['PUT /feedback/:id/read', FAMILY_ACT_ON_DRAFT, { id: 'draft' }],
  ['POST /feedback/:id/answers', CHILD_GUARDIANS, { id: 'note', body: ANSWER }],
  ['POST /feedback/:id/answers', FAMILY_ACT_ON_DRAFT, { id: 'draft', body: ANSWER }],
  ['DELETE /answers/:id', '403 404 404 403 404 404 ok', { id: 'answer', given: answered }],
];
