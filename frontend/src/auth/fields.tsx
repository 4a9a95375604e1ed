import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { IconButton } from '@/components/Button';
import { fieldTestId, Labelled, type FieldProps } from '@/components/forms/Labelled';
import { TextBox, TextField } from '@/components/forms/TextField';
import { palette, TOUCH_SIZE } from '@/components/theme';
import { useAuthText } from './text';

type InputProps<Values extends FieldValues> = FieldProps<Values> & TextInputProps;

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(props: InputProps<Values>): ReactElement {
  return <TextField {...AS_TYPED} inputMode="email" autoComplete="email" {...props} />;
}

export function CodeField<Values extends FieldValues>(props: InputProps<Values>): ReactElement {
  return <TextField {...AS_TYPED} inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: InputProps<Values>): ReactElement {
  const t = useAuthText();
  const [visible, setVisible] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={error?.message}>
      <View>
        <TextBox
          ref={ref}
          label={label}
          testID={fieldTestId(name)}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          secureTextEntry={!visible}
          style={[styles.beforeEye, error && styles.refused]}
          {...AS_TYPED}
          {...input}
        />
        <View style={styles.eye}>
          <IconButton
            testID="show-password"
            icon={visible ? 'eye-off' : 'eye'}
            label={t(visible ? 'hidePassword' : 'showPassword')}
            onPress={() => setVisible(!visible)}
          />
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  beforeEye: { paddingRight: TOUCH_SIZE },
  refused: { borderColor: palette.bad },
  eye: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
