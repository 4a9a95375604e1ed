import { expect } from 'vitest';
import { emptyClub } from '.';

export const email = 'pat@example.org';
export const password = 'violet kettle on the pier';

export async function clubWithPat(options = {}) {
  const club = await emptyClub(options);
  const pat = await club.addUser('parent', { email });
  /** Posts in-process, as if from a network address. */
  const from =
    (remoteAddress) =>
    async (path, payload, headers = {}) => {
      const reply = await club.server.app.inject({
        method: 'POST',
        url: `/api/auth/${path}`,
        payload,
        remoteAddress,
        headers,
      });
      return { status: reply.statusCode, body: reply.body && reply.json(), cookie: reply.headers['set-cookie'] };
    };
  const post = from('192.0.2.1');
  async function askCode(send = post, address = email) {
    expect((await send('request-code', { email: address })).status).toBe(200);
    await club.runJobs();
    return /\d{6}/.exec(club.emails.findLast(({ subject }) => /code/.test(subject)).text)[0];
  }
  const enter = async (send = post, headers = {}) => send('verify-code', { email, code: await askCode(send) }, headers);
  const rows = (table) => club.ctx.db.selectFrom(table).selectAll().execute();
  return { club, pat, from, post, askCode, enter, rows };
}

export const other = (code) => (code === '111111' ? '222222' : '111111');
