import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroller } from '@/device/FormScroller';
import { AboveKeyboard, useIsKeyboardOpen } from '@/device/keyboard';
import { useCommonText } from '@/text/common';
import { IconButton } from './Button';
import { goBack } from './goBack';
import { Column, Row } from './Stack';
import { palette, space, TITLE_MAX_SCALE, widths } from './theme';
import { useIsCramped, useIsWide } from './useIsWide';
import { usePageArrival } from './usePageArrival';
import { Words } from './Words';

export interface PageProps {
  title: string;
  overline?: string;
  /** A tab's page has no back arrow, and on a phone leads to Notifications and Settings. */
  tab?: boolean;
  /** A button beside the title. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a PagedList does. */
  scroll?: boolean;
  children: ReactNode;
}

const TITLE_LETTER_WIDTH = 15;
const MOST_TITLE_ROOM = 170;

/** Room for the title's longest word. With less, the action goes below rather than break it. */
function useTitleRoom(title: string): number {
  const { fontScale } = useWindowDimensions();
  const letters = Math.max(...title.split(' ').map((word) => word.length));
  return Math.min(letters * TITLE_LETTER_WIDTH * Math.min(fontScale, TITLE_MAX_SCALE), MOST_TITLE_ROOM);
}

export function Page({ title, overline, tab, action, footer, scroll = true, children }: PageProps): ReactElement {
  const t = useCommonText();
  const insets = useSafeAreaInsets();
  const typing = useIsKeyboardOpen();
  const page = usePageArrival(title);
  const titleRoom = useTitleRoom(title);
  const cramped = useIsCramped();
  const shortcuts = !useIsWide() && tab;
  return (
    <AboveKeyboard role="main" style={styles.page}>
      <View
        ref={page}
        style={[styles.page, { paddingTop: insets.top, paddingBottom: tab || typing ? 0 : insets.bottom }]}
      >
        <View style={[pageColumn, styles.header]}>
          {shortcuts && (
            <Row gap="xs">
              <Words kind="overline" numberOfLines={1} style={styles.fill}>
                {overline}
              </Words>
              <IconButton
                testID="open-notifications"
                icon="bell"
                label={t('notifications')}
                onPress={() => router.push('/notifications')}
              />
              <IconButton
                testID="open-settings"
                icon="menu"
                label={t('settings')}
                onPress={() => router.push('/settings')}
              />
            </Row>
          )}
          <Row wrap style={[styles.titleRow, !shortcuts && styles.lead]}>
            {!tab && <IconButton testID="back" icon="chevron-left" label={t('back')} onPress={goBack} />}
            <Column gap="xs" grow style={{ minWidth: titleRoom }}>
              {!shortcuts && !cramped && !!overline && (
                <Words kind="overline" numberOfLines={1}>
                  {overline}
                </Words>
              )}
              <Words kind="title" numberOfLines={cramped ? 2 : 3}>
                {title}
              </Words>
            </Column>
            {action}
          </Row>
        </View>
        {scroll ? (
          <FormScroller tabIndex={0} contentContainerStyle={pageColumn}>
            {children}
          </FormScroller>
        ) : (
          children
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[pageColumn, styles.footerColumn]}>{footer}</View>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.canvas },
  column: {
    width: '100%',
    maxWidth: widths.content,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
    gap: space.md,
  },
  header: { gap: 0, paddingBottom: space.md },
  titleRow: { justifyContent: 'flex-end' },
  lead: { paddingTop: space.lg },
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.card },
  footerColumn: { paddingTop: space.md, paddingBottom: space.md },
});

/** The width and padding of a page's content, for a child that scrolls by itself. */
export const pageColumn = styles.column;
