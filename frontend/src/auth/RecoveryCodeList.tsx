import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { saveFile } from '@/device/saveFile';
import { useSecurityText } from './securityText';

export function RecoveryCodeList({ codes, onKept }: { codes: string[]; onKept: () => void }): ReactElement {
  const t = useSecurityText();
  const save = useAction([], async () => saveFile('recovery-codes.txt', 'text/plain', `${codes.join('\n')}\n`));
  return (
    <>
      <Words kind="strong">{t('recoveryTitle')}</Words>
      <Words>{t('recoveryBody')}</Words>
      <Row wrap style={styles.sheet}>
        {codes.map((code) => (
          <Words key={code} testID="recovery-code" kind="label" selectable style={styles.code}>
            {code}
          </Words>
        ))}
      </Row>
      <Button
        testID="save-codes"
        look="secondary"
        icon="download"
        label={t('download')}
        onPress={() => save.mutate()}
      />
      <Button testID="codes-kept" label={t('kept')} onPress={onKept} />
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    justifyContent: 'space-around',
    padding: space.md,
    borderRadius: corner.control,
    backgroundColor: palette.navyTint,
  },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
