import type { FeedbackVersion } from '@academy/contract/feedback';
import type { ReactElement } from 'react';
import { usePaged } from '@/api/usePaged';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { NotLoaded, shownData } from '@/components/states';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { NotePoints } from './NoteParts';
import { useStoryText } from './text';

export function EarlierVersions({ noteId }: { noteId: string }): ReactElement {
  const t = useStoryText();
  const common = useCommonText();
  const time = useClubTime();
  const versions = usePaged<FeedbackVersion>('feedback', `/feedback/${noteId}/versions`);
  return (
    <Column testID="earlier-versions">
      <Words kind="heading">{t('versions')}</Words>
      {shownData(versions)?.map((version) => (
        <Card key={version.id}>
          <Words kind="small">
            {t('versionUntil', { type: t(`${version.type}Name`), time: time.show(version.replacedAt, 'dateTime') })}
          </Words>
          <Words kind="strong">{version.title}</Words>
          <Words>{version.body}</Words>
          <NotePoints content={version} />
        </Card>
      )) ?? <NotLoaded query={versions} />}
      {versions.hasMore && (
        <Button testID="more-versions" look="plain" label={common('showMore')} onPress={versions.loadMore} />
      )}
    </Column>
  );
}
