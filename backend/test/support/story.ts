import { extractText } from 'unpdf';

/** Shares a note, and fails the test if it is refused. */
export async function share(coach, child, content = {}) {
  const note = { type: 'reflection', title: 'A note', body: 'You kept going.', visibility: 'shared', ...content };
  const { status, body } = await coach.post('/feedback', { childId: child.id, ...note });
  if (status !== 201) throw new Error(JSON.stringify(body));
  return body;
}

export async function pageOf(reader, child) {
  return (await reader.get(`/players/${child.id}/feedback`)).body;
}

export async function targetsOf(reader, child, status = 'working') {
  return (await reader.get(`/players/${child.id}/targets?status=${status}&limit=200`)).body.items;
}

export async function pdfWords(bytes) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
