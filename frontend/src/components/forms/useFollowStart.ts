import { HOUR_MS } from '@academy/contract/time';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Each is NaN while its field is empty, absent or holds a time that the clocks skip. */
type Times = Record<'startAt' | 'endAt' | 'rsvpDeadline', number>;

function timesIn({ startAt, endAt, rsvpDeadline }: FieldValues): Times {
  const read = (held: unknown): number => (typeof held === 'string' && held.endsWith('Z') ? Date.parse(held) : NaN);
  return { startAt: read(startAt), endAt: read(endAt), rsvpDeadline: read(rsvpDeadline) };
}

/** Bringing an event forward must not close answers that were still open. */
function movedDeadline({ startAt, rsvpDeadline }: Times, newStart: number): number {
  const moved = rsvpDeadline + newStart - startAt;
  return moved < Date.now() && rsvpDeadline > Date.now() ? Math.min(rsvpDeadline, newStart) : moved;
}

/** As in a calendar: a first start gives an end an hour later, and moving the start moves the other times with it. */
export function useFollowStart<Values extends FieldValues>(typedForm: UseFormReturn<Values>): void {
  useEffect(() => {
    const form = typedForm as UseFormReturn;
    // Moves are measured from the times as the user set them, since a date being typed passes through wild values.
    let chosen = timesIn(form.getValues());

    function set(name: keyof Times, at: number): void {
      if (Number.isNaN(at)) return;
      form.setValue(name, new Date(at).toISOString(), {
        shouldDirty: true,
        shouldValidate: form.getFieldState(name).invalid,
      });
    }

    const watching = form.watch((values, { name, type }) => {
      if (type !== 'change') return;
      if (name === 'endAt' || name === 'rsvpDeadline') chosen = timesIn(values);
      const { startAt } = timesIn(values);
      if (name !== 'startAt' || Number.isNaN(startAt)) return;
      set('endAt', Number.isNaN(chosen.endAt) ? startAt + HOUR_MS : chosen.endAt + startAt - chosen.startAt);
      set('rsvpDeadline', movedDeadline(chosen, startAt));
    });
    return () => watching.unsubscribe();
  }, [typedForm]);
}
