import type { QueuedReport, ReportAction } from '@academy/contract/moderation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Medallion, Pill } from '@/components/Badges';
import { Button, IconButton } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { RowWords } from '@/components/headings';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { useModerationText } from './text';

function actionsFor({ status, message, author }: QueuedReport): ReportAction[] {
  if (status === 'dismissed') return [];
  const actions: ReportAction[] = status === 'open' ? ['dismiss'] : [];
  if (message.status === 'delivered') actions.push('remove');
  if (author && !author.suspended) actions.push('suspend');
  return actions;
}

export function ReportCard({ report }: { report: QueuedReport }): ReactElement {
  const t = useModerationText();
  const common = useCommonText();
  const time = useClubTime();
  const { message, author, reporterName, answer } = report;
  const source = answer ? answer.noteId && `/feedback/${answer.noteId}` : `/conversations/${report.channelId}`;
  const name = author?.displayName ?? t('formerMember');
  const sentAt = time.recent(message.createdAt);
  const reportedAt = time.recent(report.createdAt);
  const decision = useAction(['moderation', 'messages', 'people'], (action: ReportAction) =>
    api.patch(`/reports/${report.id}`, { action }).then(() => toast(t(`${action}Done`, { name }))),
  );

  async function decide(action: ReportAction): Promise<void> {
    const act = answer && action === 'remove' ? 'removeAnswer' : action;
    const question = { title: t(`${act}Title`, { name }), message: t(`${act}Body`), confirmLabel: t(action) };
    if (await askFirst({ ...question, destructive: action !== 'dismiss' })) decision.mutate(action);
  }

  return (
    <Card testID="report-card">
      <Row gap="md">
        <Medallion name={name} />
        <RowWords title={name} detail={author ? t('sent', { role: common(author.role), time: sentAt }) : sentAt} />
        {author && (
          <IconButton
            testID="report-author"
            icon="user"
            label={t('openAccount', { name })}
            onPress={() => router.push(`/people/adult?id=${author.id}`)}
          />
        )}
      </Row>
      <Row wrap>
        {message.status === 'delivered' && <Pill tone="caution" icon="flag" label={t('reported')} />}
        {message.status === 'blocked' && <Pill tone="bad" icon="slash" label={t('blocked')} />}
        {message.status === 'removed' && <Pill icon="trash-2" label={t(answer ? 'answerRemoved' : 'removed')} />}
        {author?.suspended && <Pill icon="user-x" label={t('suspended')} />}
      </Row>
      {answer && (
        <Words kind="small">
          {t('answerTo', { name: answer.childName ?? t('erasedChild'), question: answer.question })}
        </Words>
      )}
      <View style={styles.evidence}>
        <Words selectable>{message.text}</Words>
      </View>
      {message.status !== 'blocked' && !answer && (
        <Column gap="xs">
          <Words kind="small">
            {t(reporterName ? 'reportedBy' : 'reportedAt', { name: reporterName ?? '', time: reportedAt })}
          </Words>
          <Words selectable>{report.reason}</Words>
        </Column>
      )}
      {message.status === 'blocked' && report.status === 'open' && <Words kind="small">{t('blockedHint')}</Words>}
      <ButtonRow>
        {!!source && (
          <Button
            testID="report-thread"
            look="secondary"
            icon="eye"
            label={t(answer ? 'openNote' : 'openThread')}
            onPress={() => router.push(source)}
          />
        )}
        {actionsFor(report).map((action) => (
          <Button
            key={action}
            testID={`report-${action}`}
            look={action === 'dismiss' ? 'secondary' : 'danger'}
            label={t(action)}
            disabled={decision.isPending}
            onPress={() => void decide(action)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  evidence: { padding: space.md, borderRadius: corner.control, backgroundColor: palette.navyTint },
});
