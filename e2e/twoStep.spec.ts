import { TOTP } from 'otpauth';
import { DESKTOP, expect, shown, test } from './support';

async function enrol(page, info, name) {
  await page.getByTestId('set-up-two-step').click();
  const secret = (await page.getByTestId('two-step-key').innerText()).replaceAll(' ', '');
  await page.getByLabel('Code', { exact: true }).fill(new TOTP({ secret }).generate());
  await page.screenshot({ path: info.outputPath(`${name}-pairing.png`) });
  await page.getByTestId('turn-on-two-step').click();
  await expect(page.getByTestId('recovery-code')).toHaveCount(10);
  const codes = await page.getByTestId('recovery-code').allInnerTexts();
  await page.screenshot({ path: info.outputPath(`${name}-codes.png`) });
  await page.getByTestId('codes-kept').click();
  return codes;
}

test('a parent enrols, signs in with a recovery code and signs devices out', async ({ club, cast, open }, info) => {
  const page = await open(cast.parent, '/settings');
  await page.getByTestId('settings-security').click();
  const [recoveryCode] = await enrol(page, info, 'parent');

  const other = await open(null, '/sign-in');
  await other.getByLabel('Email', { exact: true }).fill(cast.parent.email);
  await other.getByTestId('send-code').click();
  const emailedCode = () => club.emails.map(({ text }) => /code is (\d{6})/.exec(text)?.[1]).find(Boolean);
  await expect.poll(emailedCode).toBeDefined();
  await other.getByLabel('Code', { exact: true }).fill(emailedCode());
  await other.getByTestId('sign-in').click();
  await other.getByTestId('switch-proof').click();
  await other.getByLabel('Recovery code', { exact: true }).fill(recoveryCode);
  await other.screenshot({ path: info.outputPath('second-step.png') });
  await other.getByTestId('send-proof').click();
  await expect(shown(other, 'Welcome, Amara')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('device')).toHaveCount(2);
  await page.screenshot({ path: info.outputPath('devices.png') });
  await page.getByTestId('sign-out-device').click();
  await page.getByTestId('confirm-yes').click();
  await expect(other.getByTestId('send-code')).toBeVisible();
  await page.getByTestId('sign-out-everywhere').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('send-code')).toBeVisible();
});

test('on a device that signed in long ago, enrolling starts with an emailed code', async ({ club, cast, open }) => {
  const page = await open(cast.parent, '/settings/security');
  await page.getByTestId('set-up-two-step').waitFor();
  club.advance(20 * 60_000);
  await page.getByTestId('set-up-two-step').click();
  await page.getByTestId('send-new-code').click();
  await expect.poll(() => club.emails.length).toBe(1);
  await page.getByTestId('field-code').fill(/\d{6}/.exec(club.emails[0].text)[0]);
  await page.getByTestId('confirm-owner').click();
  await expect(page.getByTestId('two-step-qr')).toBeVisible();
});

test('a coach who owes two-step sign-in is warned of drafts before signing out', async ({ cast, open }) => {
  await cast.admin.put('/club/two-step', { requiredOfCoaches: true });
  const page = await open(cast.coach);
  await page.evaluate(() => sessionStorage.setItem('feedback-drafts', '{"a":{"childId":"a","values":{}}}'));
  await page.getByTestId('sign-out').click();
  await expect(shown(page, 'You have 1 unsaved feedback draft.')).toBeVisible();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('send-code')).toBeVisible();
});

test('an admin ends someone’s sign-ins', async ({ cast, open }) => {
  const parent = await open(cast.parent, '/settings');
  await parent.getByTestId('linked-child').waitFor();
  const admin = await open(cast.admin, `/people/adult?id=${cast.parent.id}`);
  await admin.getByTestId('end-sign-ins').click();
  await admin.getByTestId('confirm-yes').click();
  await expect(shown(admin, '0 devices signed in')).toBeVisible();
  await expect(parent.getByTestId('send-code')).toBeVisible();
});

test('an admin requires it of coaches, then resets one', async ({ cast, open }, info) => {
  const coach = await open(cast.coach, '/settings');
  const admin = await open(cast.admin, '/settings/security', { viewport: DESKTOP });
  await admin.getByTestId('require-of-coaches').click();
  await admin.getByTestId('confirm-yes').click();
  await expect(shown(coach, 'One more step.')).toBeVisible();
  await admin.screenshot({ path: info.outputPath('admin.png') });
  await enrol(coach, info, 'coach');
  await expect(shown(coach, /^(Settings|Feed)$/).first()).toBeVisible();

  await admin.goto(`/people/adult?id=${cast.coach.id}`);
  await expect(admin.getByTestId('reset-two-step')).toBeVisible();
  await admin.screenshot({ path: info.outputPath('account.png') });
  await admin.getByTestId('reset-two-step').click();
  await admin.getByTestId('confirm-yes').click();
  await expect(coach.getByTestId('send-code')).toBeVisible();
});
