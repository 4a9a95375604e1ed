import type { ReactElement, Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { corner, palette, space, TOUCH_SIZE, typeScale } from '../theme';
import { fieldTestId, Labelled, type FieldProps } from './Labelled';
import { submitOnEnter } from './submitOnEnter';

// A browser would drop the focus after Enter, even from a field that has just been refused.
const KEEPS_FOCUS = Platform.OS === 'web' && { blurOnSubmit: false };

export function TextBox({
  label,
  style,
  ...rest
}: TextInputProps & { label: string; ref?: Ref<TextInput> }): ReactElement {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.quiet}
      style={[styles.box, rest.multiline && styles.tall, style]}
      {...KEEPS_FOCUS}
      {...rest}
    />
  );
}

/** Holds text. For a number, pass `inputMode="numeric"`: the schema reads the digits. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values> & TextInputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={error?.message}>
      <TextBox
        ref={ref}
        label={label}
        testID={fieldTestId(name)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={submitOnEnter(control)}
        aria-invalid={!!error}
        style={error && styles.refused}
        {...input}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    minHeight: TOUCH_SIZE,
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    borderRadius: corner.control,
    backgroundColor: palette.card,
  },
  tall: { minHeight: 132, textAlignVertical: 'top' },
  refused: { borderColor: palette.bad },
});
