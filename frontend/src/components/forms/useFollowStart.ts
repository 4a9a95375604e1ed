import { HOUR_MS } from '@academy/contract/time';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** NaN for an empty field, and for a time that the clocks skip. */
const instantOf = (held: unknown): number => (typeof held === 'string' && held.endsWith('Z') ? Date.parse(held) : NaN);

/** As in a calendar: a first start gives an end an hour later, and moving the start moves the other times with it. */
export function useFollowStart<Values extends FieldValues>(typedForm: UseFormReturn<Values>): void {
  useEffect(() => {
    const form = typedForm as UseFormReturn;
    const set = (name: string, at: number): void =>
      form.setValue(name, new Date(at).toISOString(), {
        shouldDirty: true,
        shouldValidate: form.getFieldState(name).invalid,
      });
    let last = instantOf(form.getValues('startAt'));
    const watching = form.watch((values, { name }) => {
      const start = instantOf(values.startAt);
      if (name !== 'startAt' || Number.isNaN(start) || start === last) return;
      for (const follower of ['endAt', 'rsvpDeadline']) {
        const moved = instantOf(values[follower]) + start - last;
        if (!Number.isNaN(moved)) set(follower, moved);
      }
      if (!values.endAt) set('endAt', start + HOUR_MS);
      last = start;
    });
    return () => watching.unsubscribe();
  }, [typedForm]);
}
