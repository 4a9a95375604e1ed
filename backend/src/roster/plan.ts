import { createHash } from 'node:crypto';
import { childName } from '@academy/contract/people';
import type { RosterChange, RosterChangeKind, RosterPreview } from '@academy/contract/roster';
import { groupBy } from '../db/rows';
import type { Context } from '../platform/context';
import { namesakeKey, squadKey, type Entry } from './entries';
import type { Reading } from './reading';

export interface Step extends RosterChange {
  entry: Entry;
  /** Null for a child who is yet to be added. */
  known: KnownChild | null;
}

interface KnownChild {
  id: string;
  firstName: string;
  lastInitial: string;
  birthYear: number;
  squadId: string;
  archivedAt: string | null;
  emails: string[];
  /** With former guardians, or an old file would bring one back by adding the child a second time. */
  everEmails: string[];
}

async function knownChildren(ctx: Context): Promise<KnownChild[]> {
  const users = await ctx.db.selectFrom('users').select(['id', 'email']).execute();
  const children = await ctx.db
    .selectFrom('children')
    .select(['id', 'firstName', 'lastInitial', 'birthYear', 'squadId', 'archivedAt'])
    .orderBy('id')
    .execute();
  const links = await ctx.db.selectFrom('guardianships').selectAll().orderBy('userId').execute();
  const unlinks = await ctx.db
    .selectFrom('audit')
    .select(['targetId', 'detail'])
    .where('action', '=', 'guardian.unlinked')
    .execute();
  const emailOf = new Map(users.map((user) => [user.id, user.email]));
  const linksOf = groupBy(links, (link) => link.childId);
  const unlinksOf = groupBy(unlinks, (act) => act.targetId);
  return children.map((child) => {
    const emails = (linksOf.get(child.id) ?? []).flatMap((link) => emailOf.get(link.userId) ?? []);
    const former = (unlinksOf.get(child.id) ?? []).flatMap(
      (act) => emailOf.get((JSON.parse(act.detail) as { userId: string }).userId) ?? [],
    );
    return { ...child, emails, everEmails: [...emails, ...former] };
  });
}

function emailsOf(entry: Entry): string[] {
  return entry.guardians.map((guardian) => guardian.email);
}

/** Compares the file with the club as it is now. It writes nothing. */
export async function planImport(ctx: Context, reading: Reading): Promise<{ preview: RosterPreview; steps: Step[] }> {
  const { entries, ...layout } = reading;
  const problems = [...reading.problems];
  const namesakes = groupBy(await knownChildren(ctx), namesakeKey);
  const squads = await ctx.db.selectFrom('squads').select(['id', 'name']).execute();
  const barred = await ctx.db.selectFrom('users').select('email').where('status', '=', 'suspended').execute();
  const suspended = new Set(barred.map((user) => user.email));
  const squadOf = new Map<string, { id?: string; name: string }>(squads.map((squad) => [squadKey(squad.name), squad]));

  const matched = new Map<Entry, KnownChild>();
  const claimedBy = new Map<KnownChild, number>();
  for (const entry of entries) {
    const sharing = (list: 'emails' | 'everEmails'): KnownChild[] =>
      (namesakes.get(namesakeKey(entry)) ?? []).filter((child) => emailsOf(entry).some((e) => child[list].includes(e)));
    const [child, another] = sharing('emails').length > 0 ? sharing('emails') : sharing('everEmails');
    if (!child) continue;
    if (another || claimedBy.has(child)) {
      const message = another
        ? 'It matches more than one child in the club. Correct them in People first.'
        : `It matches the same child in the club as row ${claimedBy.get(child)}. Put their guardians on one row.`;
      problems.push({ row: entry.row, blocking: true, message });
    }
    matched.set(entry, child);
    claimedBy.set(child, entry.row);
  }

  const steps: Step[] = [];
  const newSquads = new Set<string>();
  let unchanged = 0;
  for (const entry of entries) {
    const known = matched.get(entry) ?? null;
    const squad = squadOf.get(squadKey(entry.squad)) ?? { name: entry.squad };
    squadOf.set(squadKey(entry.squad), squad);
    const listed = emailsOf(entry);
    const before = steps.length;
    const propose = (kind: RosterChangeKind, emails: string[] = []): void => {
      const needsTick = kind !== 'add' && kind !== 'move';
      const id = [kind, known?.id ?? entry.row, ...emails.slice(0, 1)].join(':');
      steps.push({
        id,
        kind,
        needsTick,
        row: entry.row,
        child: childName(entry),
        birthYear: entry.birthYear,
        squad: squad.name,
        emails,
        entry,
        known,
      });
      if (!needsTick && !squad.id) newSquads.add(squad.name);
    };
    if (known) {
      if (known.archivedAt) propose('unarchive');
      else if (known.squadId !== squad.id) propose('move');
      for (const email of listed) if (!known.emails.includes(email)) propose('link', [email]);
      for (const email of known.emails) if (!listed.includes(email)) propose('unlink', [email]);
    } else {
      // A namesake whom no row accounts for may be this child, with a guardian's address since corrected.
      const mayBeKnown = namesakes.get(namesakeKey(entry))?.some((child) => !claimedBy.has(child));
      propose(mayBeKnown ? 'addNamesake' : 'add', listed);
    }
    for (const email of listed) if (suspended.delete(email)) propose('unsuspend', [email]);
    if (steps.length === before) unchanged++;
  }

  const changes = steps.map(({ entry: _entry, known: _known, ...change }) => change);
  const preview: RosterPreview = {
    ...layout,
    children: entries.map((entry) => ({
      firstName: entry.firstName,
      lastInitial: entry.lastInitial,
      birthYear: entry.birthYear,
      squad: squadOf.get(squadKey(entry.squad))?.name ?? entry.squad,
      guardianEmails: emailsOf(entry),
    })),
    problems: problems.sort((a, b) => Number(b.blocking) - Number(a.blocking) || (a.row ?? 0) - (b.row ?? 0)),
    changes,
    newSquads: [...newSquads],
    unchanged,
    fingerprint: createHash('sha256').update(JSON.stringify(changes)).digest('base64url'),
  };
  return { preview, steps };
}
