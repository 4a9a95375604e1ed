import { passwordDigest, squeeze } from './passwordDigest';

/** What someone who is asked for a long password, by a football club, thinks of first. */
const STOCK_PHRASES = new Set(
  `password passw0rd mypassword newpassword mynewpassword thisismypassword thisisapassword passwordisnotsafe
  mypasswordispassword secretpassword mysecretpassword supersecretpassword verylongpassword averylongpassword
  thisisalongpassword changeme changemeplease letmein letmeinplease welcome administrator iloveyou iloveyouforever
  iloveyousomuch iloveyouverymuch ilovemyfamily ilovemychildren ilovemydaughter ilovemyhusband trustno opensesame
  correcthorsebatterystaple thequickbrownfox thequickbrownfoxjumpsoverthelazydog maytheforcebewithyou
  tobeornottobe onetwothreefour onetwothreefourfive supercalifragilistic supercalifragilisticexpialidocious
  qwerty qwertyuiop asdfghjkl abc football ilovefootball footballacademy footballislife itscominghome
  footballscominghome youllneverwalkalone manchesterunited manchestercity newcastleunited tottenhamhotspur
  nottinghamforest sheffieldwednesday sheffieldunited westhamunited crystalpalace liverpool liverpoolfc arsenal
  chelsea cristianoronaldo lionelmessi`.split(/\s+/),
);

const KEY_RUNS = [
  '0123456789'.repeat(13),
  '123456789101112131415',
  'abcdefghijklmnopqrstuvwxyz',
  '1234567890qwertyuiopasdfghjklzxcvbnm',
  '1q2w3e4r5t6y7u8i9o0p',
  'q1w2e3r4t5y6u7i8o9p0',
  '1qaz2wsx3edc4rfv5tgb6yhn7ujm',
  'qazwsxedcrfvtgbyhnujmikolp',
].flatMap((run) => [run, [...run].reverse().join('')]);

/** Few members ever set a password, so the lists are not loaded until one does. */
async function isListed(password: string, stem: string): Promise<boolean> {
  const { LEAKED_DIGESTS } = await import('./leakedPasswords');
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return LEAKED_DIGESTS.includes(passwordDigest(password)) || dictionary['passwords-common'].includes(stem);
}

/** `ownWords` are what anyone who knows the user would try: their email, their name and the club's. */
export async function isCommonPassword(password: string, ownWords: string[]): Promise<boolean> {
  const plain = squeeze(password);
  const stem = plain.replace(/^\d+|\d+$/g, '');
  return (
    STOCK_PHRASES.has(stem) ||
    KEY_RUNS.some((run) => run.includes(plain)) ||
    [plain, stem].some((text) => /^(.{1,10})\1+$/u.test(text)) ||
    ownWords.some((word) => [plain, stem].includes(squeeze(word))) ||
    isListed(password, stem)
  );
}
