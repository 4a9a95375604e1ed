import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Choice } from '../Chips';
import { fieldTestId, Labelled, type FieldProps } from './Labelled';

type Value = string | number | null;

/** Picks one, or several when the field holds a list. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: FieldProps<Values> & { choices: Choice<Value>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const value: Value | Value[] = field.value;

  function choose(choice: Value): void {
    if (!Array.isArray(value)) field.onChange(choice);
    else field.onChange(value.includes(choice) ? value.filter((kept) => kept !== choice) : [...value, choice]);
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Chips label={label} choices={choices} value={value} onChoose={choose} testID={fieldTestId(name)} />
    </Labelled>
  );
}
