import { readdirSync } from 'node:fs';

// Every route, for Jest's phones and for the browser sweep.

export const EVERYONE = ['parent', 'coach', 'admin'];
const STAFF = ['coach', 'admin'];
const FAMILY = ['parent', 'coach'];
const COACH = ['coach'];
const ADMIN = ['admin'];

// A route's file, who opens it, something that it shows once loaded, and its query. `:name` is a demo record's id.
export const CASES = [
  ['(tabs)/index', EVERYONE, 'Drop-off has moved to the Mill Lane gate'],
  ['(tabs)/schedule', EVERYONE, /U\d+ training/],
  ['(tabs)/bookings', EVERYONE, 'Goalkeeping clinic'],
  ['(tabs)/player', FAMILY, /Maya|Emeka|Ruby/],
  ['(tabs)/player', ADMIN, /Foxes/],
  ['(tabs)/messages', EVERYONE, /Dan Mercer|Amara Okafor/],
  ['conversations/:conversation', EVERYONE, 'Perfect, thank you.'],
  ['conversations/new', EVERYONE, /Dan Mercer|Helen Whitaker|Amara Okafor/],
  ['coverage/:squad', ADMIN, 'Jude W.'],
  ['events/:event', EVERYONE, 'U10 at Thornbury Colts'],
  ['events/edit', STAFF, 'U10 at Thornbury Colts', '?id=:event'],
  ['feedback/:note', EVERYONE, 'Winning it back against Oakfield'],
  ['feedback/edit', COACH, 'Winning it back against Oakfield', '?id=:note'],
  ['moderation', ADMIN, /This is the second message like this/],
  ['notifications', EVERYONE, 'Holiday camp is open for booking'],
  ['people/index', ADMIN, /Amara Okafor/],
  ['people/adult', ADMIN, /parent@demo\.example/, '?id=:adult'],
  ['people/audit', ADMIN, /Helen Whitaker/],
  ['people/child', ADMIN, 'Maya', '?id=:child'],
  ['people/club', ADMIN, 'Europe/London'],
  ['people/import', ADMIN, /template/i],
  ['people/invite', ADMIN, 'Coach'],
  ['people/move', ADMIN, /Foxes/],
  ['people/reach', ADMIN, /\d+ of \d+|\d%/],
  ['people/rules', ADMIN, /welfare@demo\.example/],
  ['people/tools', ADMIN, 'Audit log'],
  ['people/squad', ADMIN, /Dan Mercer/, '?id=:squad'],
  ['phrases', STAFF, 'Used both feet to pass'],
  ['players/:child', EVERYONE, /Maya/],
  ['posts/edit', STAFF, 'Training moves to the 3G pitch', '?id=:post'],
  ['round', COACH, /Skip|Next/, '?squadId=:squad'],
  ['sessions/:session', ADMIN, 'Goalkeeping clinic'],
  ['sessions/edit', ADMIN, 'Goalkeeping clinic', '?id=:session'],
  ['settings/index', EVERYONE, /@demo\.example/],
  ['settings/password', EVERYONE, /@demo\.example/],
  ['settings/reminders', EVERYONE, 'Background updates'],
  ['settings/rules', EVERYONE, /welfare@demo\.example/],
  ['settings/security', EVERYONE, /This device/],
  ['+not-found', EVERYONE, 'There is nothing here'],
];
const ON_THE_WAY_IN = ['sign-in', 'setup', 'welcome'];

export async function findDemoIds(demo, readAsParent) {
  const find = async (path, like) =>
    (await readAsParent(path)).items.find((item) => Object.entries(like).every(([key, value]) => item[key] === value))
      .id;
  return {
    adult: demo.adults.parent,
    child: demo.children.maya,
    squad: demo.squads.u10,
    conversation: await find('/conversations', { childId: demo.children.maya }),
    event: await find('/events?limit=200', { title: 'U10 at Thornbury Colts' }),
    note: await find('/feedback?limit=200', { title: 'Winning it back against Oakfield' }),
    post: await find('/posts', { title: 'Training moves to the 3G pitch' }),
    session: await find('/sessions', { title: 'Goalkeeping clinic' }),
  };
}

export const addressOf = (route, ids) =>
  `/${route.replace('(tabs)/', '').replace(/\/?index$/, '')}`.replace(/:(\w+)/, (_all, name) => ids[name]);

export const COVERED_FILES = new Set([...CASES.map(([route]) => route.replace(/:\w+/, '[id]')), ...ON_THE_WAY_IN]);

export function routeFiles(appFolder) {
  const files = readdirSync(appFolder, { recursive: true }).filter((file) =>
    /(?<!_layout|\+native-intent)\.tsx?$/.test(file),
  );
  return new Set(files.map((file) => file.replaceAll('\\', '/').replace(/^\(club\)\/|\.tsx?$/g, '')));
}
