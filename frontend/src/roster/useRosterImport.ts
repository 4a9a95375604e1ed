import { MAX_ROSTER_BYTES, type RosterChoices, type RosterOutcome, type RosterPreview } from '@academy/contract/roster';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '@/api/client';
import { failureWords, refusalOf } from '@/api/failures';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { pickDocument } from '@/device/documentPicker';
import type { PickedDocument } from '@/device/documentPicker.types';
import { rosterText } from './text';

interface Attempt {
  document: PickedDocument;
  choices: RosterChoices;
}

export interface RosterImport {
  attempt: Attempt | null;
  preview: RosterPreview | null;
  failure: string | null;
  outcome: RosterOutcome | undefined;
  ticked: string[];
  /** Until one is chosen, the names in the preview may be misread. */
  owesSpelling: boolean;
  reading: boolean;
  importing: boolean;
  chooseFile(): Promise<void>;
  /** Reads the file again with these answers added. */
  answer(choices: RosterChoices): void;
  tick(id: string, on: boolean): void;
  run(): void;
}

function upload<Answer>(url: string, { document, choices }: Attempt): Promise<Answer> {
  return api.upload(url, { choices: JSON.stringify(choices), file: document.file });
}

/** The server keeps nothing between steps, so each one sends the file again. */
export function useRosterImport(): RosterImport {
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [preview, setPreview] = useState<RosterPreview | null>(null);
  const [ticked, setTicked] = useState<string[]>([]);
  const reader = useMutation({ mutationFn: (next: Attempt) => upload<RosterPreview>('/roster/preview', next) });
  const importer = useAction(['people'], (last: Attempt) => upload<RosterOutcome>('/roster/import', last));
  const document = attempt?.document;
  useEffect(() => () => document?.discard(), [document]);

  function read(next: Attempt): void {
    setAttempt(next);
    setTicked([]);
    reader.mutate(next, { onSuccess: setPreview, onError: () => setPreview(null) });
  }

  async function chooseFile(): Promise<void> {
    const picked = await pickDocument();
    if (!picked) return;
    if ((picked.bytes ?? 0) > MAX_ROSTER_BYTES) {
      picked.discard();
      toast(rosterText('tooLarge'));
      return;
    }
    importer.reset();
    setPreview(null);
    read({ document: picked, choices: {} });
  }

  function run(): void {
    if (!attempt || !preview) return;
    importer.mutate(
      { ...attempt, choices: { ...attempt.choices, ticked, fingerprint: preview.fingerprint } },
      {
        onSuccess() {
          setAttempt(null);
          setPreview(null);
        },
        onError: (error) => void (refusalOf(error)?.code === 'preview_outdated' && read(attempt)),
      },
    );
  }

  return {
    attempt,
    preview,
    failure: reader.error && failureWords(reader.error),
    outcome: importer.data,
    ticked,
    owesSpelling: !!preview?.spellings.length && !attempt?.choices.encoding,
    reading: reader.isPending,
    importing: importer.isPending,
    chooseFile,
    answer: (choices) => void (attempt && read({ ...attempt, choices: { ...attempt.choices, ...choices } })),
    tick: (id, on) => setTicked((ids) => (on ? [...ids, id] : ids.filter((other) => other !== id))),
    run,
  };
}
