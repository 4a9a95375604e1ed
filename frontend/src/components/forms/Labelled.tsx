import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Column } from '../Stack';
import { palette } from '../theme';
import { Words } from '../Words';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** `venueName` gives `field-venue-name`. */
export function fieldTestId(name: string): string {
  return `field-${name.replace(/[A-Z]/g, '-$&').replaceAll('.', '-').toLowerCase()}`;
}

export function Labelled({
  label,
  hint,
  error,
  children,
}: {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      <Words kind="label">{label}</Words>
      {children}
      {!!hint && <Words kind="small">{hint}</Words>}
      {!!error && (
        <Words kind="label" role="alert" color={palette.bad}>
          {error}
        </Words>
      )}
    </Column>
  );
}
