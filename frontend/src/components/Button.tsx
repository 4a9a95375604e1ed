import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewStyle,
  type StyleProp,
} from 'react-native';
import { Icon, type Glyph } from './Icon';
import { corner, palette, space, TOUCH_SIZE } from './theme';
import { Words } from './Words';

/** Anything that can be tapped: it has a role and shows that it was pressed. */
export function Tap({
  style,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dim]}
      {...rest}
    />
  );
}

const LOOKS = {
  primary: { ink: palette.onNavy, backgroundColor: palette.action, borderColor: palette.action },
  secondary: { ink: palette.navy, backgroundColor: palette.card, borderColor: palette.line },
  danger: { ink: palette.bad, backgroundColor: palette.badTint, borderColor: palette.badTint },
  plain: { ink: palette.action, backgroundColor: 'transparent', borderColor: 'transparent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  testID: string;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  /** Shortens a label that holds a name. */
  lines?: number;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  look = 'primary',
  icon,
  lines,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { ink, ...surface } = LOOKS[look];
  return (
    <Tap aria-label={label} disabled={disabled || busy} style={[styles.button, surface, style]} {...rest}>
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} size={16} color={ink} />}
      <Words kind="strong" color={ink} numberOfLines={lines}>
        {label}
      </Words>
    </Tap>
  );
}

export function IconButton({
  icon,
  label,
  ...rest
}: Pick<ButtonProps, 'label' | 'onPress' | 'testID' | 'disabled'> & { icon: Glyph }): ReactElement {
  return (
    <Tap aria-label={label} style={styles.iconButton} {...rest}>
      <Icon name={icon} size={24} color={palette.navy} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  dim: { opacity: 0.6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
