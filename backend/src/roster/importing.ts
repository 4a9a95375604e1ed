import { setImmediate as otherWork } from 'node:timers/promises';
import { MAX_GUARDIANS } from '@academy/contract/directory';
import { childName, UNNAMED } from '@academy/contract/people';
import type { RosterChoices, RosterOutcome } from '@academy/contract/roster';
import type { Insertable } from 'kysely';
import { coachIdsOf } from '../access/recipients';
import { recordActs, type AuditedAct } from '../audit/record';
import { numberedName, plainName } from '../db/plainNames';
import { insertAll } from '../db/queries';
import type { Tables } from '../db/tables';
import { newId, stamp, type Context } from '../platform/context';
import { conflict, invalid } from '../platform/refusals';
import { announceChange } from '../people/announce';
import { linkActs } from '../people/links';
import { liftSuspension } from '../people/suspension';
import { squadKey, type Entry } from './entries';
import { planImport, type Step } from './plan';
import type { Reading } from './reading';

const ADDED_TO = ['users', 'children', 'guardianships'] as const;
const STEPS_AT_A_STRETCH = 250;

/** One import in progress. Squads and guardians are made when a step first needs them. */
interface Run {
  tx: Context;
  actorId: string;
  squadIds: Map<string, string>;
  userIds: Map<string, string>;
  names: Map<string, string>;
  touchedSquadIds: Set<string>;
  touchedUserIds: Set<string>;
  outcome: RosterOutcome;
  /** Stored together at the end, because every other write waits for an import. */
  added: { [Name in (typeof ADDED_TO)[number]]: Insertable<Tables[Name]>[] };
  acts: AuditedAct[];
}

async function squadFor(run: Run, { squad: name, ageGroup }: Entry): Promise<string> {
  let id = run.squadIds.get(squadKey(name));
  if (!id) {
    id = newId();
    await run.tx.db
      .insertInto('squads')
      .values({ id, name, ageGroup, plainName: numberedName(name) })
      .execute();
    run.acts.push({ action: 'squad.added', actorId: run.actorId, target: { type: 'squad', id } });
    run.squadIds.set(squadKey(name), id);
    run.outcome.squadsAdded++;
  }
  run.touchedSquadIds.add(id);
  return id;
}

function guardianFor(run: Run, email: string): string {
  const knownId = run.userIds.get(email);
  if (knownId) {
    run.touchedUserIds.add(knownId);
    return knownId;
  }
  const { tx, actorId } = run;
  const id = newId();
  const displayName = run.names.get(email) ?? UNNAMED.parent;
  run.added.users.push({
    id,
    email,
    displayName,
    plainName: plainName(displayName),
    role: 'parent',
    status: 'invited',
    createdAt: stamp(tx),
    invitedAt: null,
  });
  run.acts.push({ action: 'user.imported', actorId, target: { type: 'user', id } });
  run.userIds.set(email, id);
  run.outcome.guardiansAdded++;
  return id;
}

async function carryOut(run: Run, { kind, entry, known, emails }: Step): Promise<void> {
  const { tx, actorId } = run;
  const childId = known?.id ?? newId();
  const act = { actorId, target: { type: 'child', id: childId } } as const;
  const userIds = emails.map((email) => guardianFor(run, email));
  if (known) {
    run.touchedSquadIds.add(known.squadId);
    for (const email of known.emails) guardianFor(run, email);
  }

  if (kind === 'add' || kind === 'addNamesake') {
    const { firstName, lastInitial, birthYear } = entry;
    const squadId = await squadFor(run, entry);
    run.added.children.push({
      id: childId,
      firstName,
      lastInitial,
      birthYear,
      squadId,
      plainName: plainName(childName(entry)),
    });
    run.acts.push({ ...act, action: 'child.added', detail: { squadId } });
    run.outcome.childrenAdded++;
  } else run.outcome.otherChanges++;

  if (kind === 'unsuspend') {
    for (const userId of userIds) await liftSuspension(tx, actorId, userId);
  } else if (kind === 'unlink') {
    await tx.db.deleteFrom('guardianships').where('childId', '=', childId).where('userId', 'in', userIds).execute();
    run.acts.push(...linkActs('guardian', act, { added: [], removed: userIds }));
  } else if (known && (kind === 'move' || kind === 'unarchive')) {
    const [from, to] = [known.squadId, await squadFor(run, entry)];
    await tx.db.updateTable('children').set({ squadId: to, archivedAt: null }).where('id', '=', childId).execute();
    if (kind === 'unarchive') run.acts.push({ ...act, action: 'child.unarchived' });
    if (from !== to) run.acts.push({ ...act, action: 'child.moved', detail: { from, to } });
  } else {
    run.added.guardianships.push(...userIds.map((userId) => ({ childId, userId })));
    run.acts.push(...linkActs('guardian', act, { added: userIds, removed: [] }));
  }
}

function checkGuardianCounts(steps: Step[]): void {
  const counts = new Map<string, number>();
  for (const { kind, known } of steps) {
    if (!known || (kind !== 'link' && kind !== 'unlink')) continue;
    counts.set(known.id, (counts.get(known.id) ?? known.emails.length) + (kind === 'link' ? 1 : -1));
  }
  const crowded = steps.find(({ known }) => known && (counts.get(known.id) ?? 0) > MAX_GUARDIANS);
  if (crowded) throw invalid('file', `Row ${crowded.row}: a child can have at most ${MAX_GUARDIANS} guardians.`);
}

/** All or nothing: call it inside `write`. It emails nobody. */
export async function importRoster(
  tx: Context,
  actorId: string,
  reading: Reading,
  choices: RosterChoices,
): Promise<RosterOutcome> {
  const { preview, steps } = await planImport(tx, reading);
  const problem = preview.problems.find(({ blocking }) => blocking);
  if (problem) {
    throw invalid('file', `Nothing was imported. ${problem.row ? `Row ${problem.row}: ` : ''}${problem.message}`);
  }
  if (choices.fingerprint && choices.fingerprint !== preview.fingerprint) {
    throw conflict('preview_outdated', 'The club’s people have changed since this preview. Check it again.');
  }
  const ticked = new Set(choices.ticked);
  const agreed = steps.filter((step) => !step.needsTick || ticked.has(step.id));
  checkGuardianCounts(agreed);

  const squads = await tx.db.selectFrom('squads').select(['id', 'name']).execute();
  const users = await tx.db.selectFrom('users').select(['id', 'email']).execute();
  const named = reading.entries.flatMap((entry) => entry.guardians).filter(({ name }) => name);
  const run: Run = {
    tx,
    actorId,
    squadIds: new Map(squads.map(({ id, name }) => [squadKey(name), id])),
    userIds: new Map(users.map(({ id, email }) => [email, id])),
    names: new Map(named.reverse().map(({ email, name }) => [email, name])),
    touchedSquadIds: new Set(),
    touchedUserIds: new Set(),
    outcome: { childrenAdded: 0, guardiansAdded: 0, squadsAdded: 0, otherChanges: 0 },
    added: { users: [], children: [], guardianships: [] },
    acts: [],
  };
  if (agreed.length === 0) return run.outcome;
  for (const [index, step] of agreed.entries()) {
    // Most steps make no query, so nothing else would let other people's reads in.
    if (index % STEPS_AT_A_STRETCH === 0) await otherWork();
    await carryOut(run, step);
  }
  for (const table of ADDED_TO) await insertAll(tx.db, table, run.added[table]);
  await recordActs(tx, [...run.acts, { action: 'roster.imported', actorId, detail: { ...run.outcome } }]);
  await announceChange(tx, [...run.touchedUserIds, ...(await coachIdsOf(tx, [...run.touchedSquadIds]))]);
  return run.outcome;
}
