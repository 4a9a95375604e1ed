import { TOTP } from 'otpauth';
import { CODE, PASSWORD, upload } from './scene';

// Each gives the body of a request, after taking the steps that have to come before it.

export async function askedCode(_s, me) {
  await me.post('/auth/request-code', { email: me.email });
  return { email: me.email, code: CODE };
}

export async function newPassword(s, me) {
  if (me !== s.nobody && me !== s.suspended) await askedCode(s, me);
  return { password: PASSWORD, code: CODE };
}

export async function knownPassword(s, me) {
  await me.put('/auth/password', await newPassword(s, me));
  return { email: me.email, password: PASSWORD };
}

export async function appCode(s, me) {
  const { secret } = (await me.post('/two-step/offer')).body;
  return { code: new TOTP({ secret }).generate({ timestamp: s.club.ctx.now() }) };
}

export async function recoveryCode(s, me) {
  const { recoveryCodes = [CODE] } = (await me.post('/two-step/confirm', await appCode(s, me))).body;
  return { code: recoveryCodes[0] };
}

export async function secondStep(s, me) {
  const { code } = await recoveryCode(s, me);
  const { ticket = 'none' } = (await me.post('/auth/verify-code', await askedCode(s, me))).body;
  return { email: me.email, ticket, code };
}

export async function roster(s) {
  const heading = (await s.admin.get('/roster/template')).body.toString().split(/\r?\n/)[0];
  const cell = (column) => {
    if (/2/.test(column)) return '';
    if (/mail/i.test(column)) return 'new.family@example.org';
    if (/birth/i.test(column)) return '2017';
    return /squad|age/i.test(column) ? 'U10' : 'Noor';
  };
  return upload(`${heading}\n${heading.split(',').map(cell).join()}`);
}
