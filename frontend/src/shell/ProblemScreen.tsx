import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';

/** Stands in for the whole app. */
export function ProblemScreen({ title, retry }: { title: string; retry: () => void }): ReactElement {
  const t = useCommonText();
  return (
    <Column grow style={styles.screen}>
      <Words kind="title">{title}</Words>
      <Button testID="retry" label={t('retry')} onPress={retry} />
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: palette.canvas },
});
