import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { failureWords, isUnreachable, refusalOf } from '@/api/failures';
import { useIsOffline } from '@/api/reachability';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { Medallion } from './Badges';
import { Button, IconButton } from './Button';
import type { Glyph } from './Icon';
import { Notice } from './Notice';
import { Column } from './Stack';
import { palette, space } from './theme';
import { Words } from './Words';

/** The part of a react-query result that the shared states read. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

export interface BlankProps {
  icon: Glyph;
  title: string;
  hint?: string;
  action?: ReactNode;
}

export function Blank({ icon, title, hint, action }: BlankProps): ReactElement {
  return (
    <Column style={styles.centre}>
      <Medallion icon={icon} />
      <Words kind="strong" style={styles.text}>
        {title}
      </Words>
      {!!hint && (
        <Words kind="small" style={styles.text}>
          {hint}
        </Words>
      )}
      {action}
    </Column>
  );
}

export function Waiting(): ReactElement {
  const t = useCommonText();
  return (
    <ActivityIndicator
      testID="loading"
      size="large"
      color={palette.navy}
      aria-label={t('loading')}
      style={styles.centre}
    />
  );
}

const isGone = (error: Error | null): boolean => ['not_found', 'forbidden'].includes(refusalOf(error)?.code ?? '');

/** What a query has to show. A cached copy gives way once the server says the record is gone or not the user's. */
export function shownData<Data>({ data, error }: Loadable<Data>): Data | undefined {
  return isGone(error) ? undefined : data;
}

export function NotLoaded({ query }: { query: Loadable<unknown> }): ReactElement {
  const t = useCommonText();
  if (!query.error) return <Waiting />;
  const retry = <Button testID="retry" look="secondary" label={t('retry')} onPress={() => void query.refetch()} />;
  const hint = failureWords(query.error);
  let failure: BlankProps = { icon: 'alert-circle', title: t('loadFailed'), hint, action: retry };
  if (isGone(query.error)) failure = { icon: 'compass', title: t('loadFailed'), hint };
  if (isUnreachable(query.error))
    failure = { icon: 'wifi-off', title: t('offline'), hint: t('offlineHint'), action: retry };
  return (
    <Column aria-live="polite">
      <Blank {...failure} />
    </Column>
  );
}

export function LastUpdated({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const t = useCommonText();
  const time = useClubTime();
  const offline = useIsOffline();
  if (!(offline || query.error) || shownData(query) === undefined || !query.dataUpdatedAt) return null;
  return (
    <Notice
      testID="last-updated"
      tone="caution"
      icon={offline ? 'wifi-off' : 'alert-circle'}
      action={
        !offline && (
          <IconButton testID="refresh" icon="refresh-cw" label={t('retry')} onPress={() => void query.refetch()} />
        )
      }
      message={t('lastUpdated', { time: time.recent(query.dataUpdatedAt) })}
    />
  );
}

/** Shows a query's loading, failed and offline states, and its data once there is some. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const data = shownData(query);
  if (data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <LastUpdated query={query} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  text: { textAlign: 'center' },
});
