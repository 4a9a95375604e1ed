import { plainWords, type Phrase, type PhraseInput } from '@academy/contract/phrases';
import { SHIPPED_PHRASES } from '@academy/contract/shippedPhrases';
import { checkChangesPhrase, keepsClubPhrases } from '../access/feedback';
import type { Viewer } from '../access/viewer';
import { bit } from '../db/tables/bit';
import { newId, type Context } from '../platform/context';
import { conflict, found, invalid } from '../platform/refusals';
import { readBank } from './bank';

/** The whole bank goes to each coach's phone, so it has a ceiling. */
const MAX_PHRASES = 1000;

async function store(tx: Context, viewer: Viewer, { isOwn, ...phrase }: Phrase, removed = false): Promise<void> {
  const row = {
    ...phrase,
    ownerId: isOwn ? viewer.id : null,
    forGoalkeepers: bit(phrase.forGoalkeepers),
    removed: bit(removed),
  };
  await tx.db
    .insertInto('phrases')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
}

async function save(tx: Context, viewer: Viewer, bank: Phrase[], given: Phrase): Promise<Phrase> {
  const phrase = { ...given, tryAtHome: given.kind === 'focusAreas' ? given.tryAtHome : '' };
  const isTwin = ({ id, stage, kind, text }: Phrase): boolean =>
    id !== phrase.id && stage === phrase.stage && kind === phrase.kind && plainWords(text) === plainWords(phrase.text);
  if (bank.some(isTwin)) throw invalid('text', 'That phrase is already in the bank for this stage.');
  await store(tx, viewer, phrase);
  return phrase;
}

function changeable(viewer: Viewer, bank: Phrase[], id: string): Phrase {
  const phrase = found(
    bank.find((each) => each.id === id),
    'phrase',
  );
  checkChangesPhrase(viewer, phrase);
  return phrase;
}

export async function addPhrase(tx: Context, viewer: Viewer, input: PhraseInput): Promise<Phrase> {
  const bank = await readBank(tx, viewer.id);
  if (bank.length >= MAX_PHRASES) throw conflict('bank_full', 'The phrase bank is full. Remove a phrase first.');
  return save(tx, viewer, bank, { ...input, id: newId(), isOwn: !keepsClubPhrases(viewer) });
}

export async function changePhrase(tx: Context, viewer: Viewer, id: string, input: PhraseInput): Promise<Phrase> {
  const bank = await readBank(tx, viewer.id);
  return save(tx, viewer, bank, { ...changeable(viewer, bank, id), ...input });
}

export async function removePhrase(tx: Context, viewer: Viewer, id: string): Promise<void> {
  const phrase = changeable(viewer, await readBank(tx, viewer.id), id);
  if (SHIPPED_PHRASES.some((shipped) => shipped.id === id)) await store(tx, viewer, phrase, true);
  else await tx.db.deleteFrom('phrases').where('id', '=', id).execute();
}
