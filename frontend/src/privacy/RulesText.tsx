import type { ClubRules } from '@academy/contract/privacy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { usePrivacyText } from './text';

export function RulesText({ rules, welfareContact }: Pick<ClubRules, 'rules' | 'welfareContact'>): ReactElement {
  const t = usePrivacyText();
  const lines = rules.split('\n').filter((line) => line.trim());
  return (
    <Column testID="club-rules">
      <Words kind="heading">{t('rules')}</Words>
      <Column gap="sm" role="list">
        {lines.map((line, index) => (
          <Row key={index} role="listitem" style={styles.rule}>
            <Words aria-hidden>•</Words>
            <Column grow>
              <Words>{line}</Words>
            </Column>
          </Row>
        ))}
      </Column>
      <Notice
        testID="welfare-contact"
        icon="life-buoy"
        message={welfareContact ? t('worried', { contact: welfareContact }) : t('worriedNoContact')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ rule: { alignItems: 'flex-start' } });
