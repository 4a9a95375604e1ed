import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { nameWindow } from '@/device/focus';
import { useCommonText } from '@/text/common';

/** Stands in for the whole app. */
export function ProblemScreen({
  title,
  hint,
  retry,
}: {
  title: string;
  hint: string;
  retry: () => void;
}): ReactElement {
  const t = useCommonText();
  useEffect(() => nameWindow(title), [title]);
  return (
    <Column grow role="main" style={styles.screen}>
      <Words kind="title" style={styles.text}>
        {title}
      </Words>
      <Words role="alert" style={styles.text}>
        {hint}
      </Words>
      <Button testID="retry" label={t('retry')} onPress={retry} />
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  screen: { alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: palette.canvas },
});
