import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/components/Button';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useEditorText } from './editorText';

interface SettingLineProps {
  text: string;
  testID: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Something that is filled in for the coach and seldom needs changing. */
export function SettingLine({ text, ...rest }: SettingLineProps): ReactElement {
  const t = useEditorText();
  return (
    <Tap style={styles.line} {...rest}>
      <Words kind="small" style={styles.text}>
        {text}
      </Words>
      <Words kind="label" color={palette.action}>
        {t('change')}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
