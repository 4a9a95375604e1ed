import type { Player } from '@academy/contract/feedback';
import { seasonName, seasonReportFileName, type SeasonPicture } from '@academy/contract/playerStory';
import { useState, type ReactElement } from 'react';
import { api } from '@/api/client';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { HintedHeading } from '@/components/headings';
import { useAction } from '@/components/useAction';
import { saveFile } from '@/device/saveFile';
import { FourCorners } from './FourCorners';
import { useStoryText } from './text';

export function SeasonCard({ player, seasons }: { player: Player; seasons: SeasonPicture[] }): ReactElement | null {
  const t = useStoryText();
  const [chosen, setChosen] = useState<number>();
  const download = useAction([], async (season: number) => {
    const url = `/players/${player.id}/report`;
    const pdf = await api.request<ArrayBuffer>({ url, params: { season }, responseType: 'arraybuffer' });
    await saveFile(seasonReportFileName(player.firstName, season), 'application/pdf', new Uint8Array(pdf));
  });
  const picture = seasons.find(({ season }) => season === chosen) ?? seasons[0];
  if (!picture) return null;
  const choices = seasons.map(({ season }) => ({ value: season, label: seasonName(season) }));
  return (
    <Card testID="season">
      <HintedHeading
        title={t('seasonTitle', { season: seasonName(picture.season) })}
        hint={t('seasonCaption', { count: picture.notes })}
      />
      {seasons.length > 1 && (
        <Chips testID="season" label={t('season')} choices={choices} value={picture.season} onChoose={setChosen} />
      )}
      <FourCorners picture={picture} />
      <Button
        testID="season-report"
        look="secondary"
        icon="download"
        label={t('report')}
        busy={download.isPending}
        onPress={() => download.mutate(picture.season)}
      />
    </Card>
  );
}
