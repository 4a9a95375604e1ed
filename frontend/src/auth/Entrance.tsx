import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Medallion } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { useIsWide } from '@/components/useIsWide';
import { Words } from '@/components/Words';
import { nameWindow } from '@/device/focus';
import { FormScroller } from '@/device/FormScroller';
import { AboveKeyboard } from '@/device/keyboard';
import { dotted } from '@/text/dotted';
import { useAuthText } from './text';

const PROMISES = [
  { icon: 'bell', name: 'reminders' },
  { icon: 'award', name: 'feedback' },
  { icon: 'lock', name: 'members' },
] as const;

interface Heading {
  overline?: string;
  headline: string;
  lede?: string;
}

interface EntranceProps extends Heading {
  /** For the browser's tab, where the headline would not do. */
  tabName?: string;
  children: ReactNode;
}

function Masthead({ overline, headline, lede, onNavy }: Heading & { onNavy?: boolean }): ReactElement {
  const quiet = onNavy ? palette.onNavyQuiet : palette.quiet;
  return (
    <Column>
      <Row gap="md">
        <View style={[styles.crest, onNavy && styles.crestOnNavy]}>
          <Icon name="shield" size={24} color={onNavy ? palette.navy : palette.onNavy} />
        </View>
        <Words kind="overline" color={quiet}>
          {overline}
        </Words>
      </Row>
      <Words kind="title" style={onNavy && styles.display}>
        {headline}
      </Words>
      {!!lede && <Words color={quiet}>{lede}</Words>}
    </Column>
  );
}

function SidePanel(heading: Heading): ReactElement {
  const t = useAuthText();
  return (
    <ScrollView role="banner" tabIndex={0} style={styles.panel} contentContainerStyle={styles.panelContent}>
      <Masthead {...heading} onNavy />
      <Column gap="lg">
        {PROMISES.map(({ icon, name }) => (
          <Row key={name} gap="md">
            <Medallion icon={icon} />
            <Column gap="xs" grow>
              <Words kind="strong" color={palette.onNavy}>
                {t(`${name}Title`)}
              </Words>
              <Words kind="small" color={palette.onNavyQuiet}>
                {t(`${name}Body`)}
              </Words>
            </Column>
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}

/** The frame of every screen on the way in: a card under a headline, or beside a navy panel when wide. */
export function Entrance({ children, tabName, ...heading }: EntranceProps): ReactElement {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const windowName = dotted(tabName ?? heading.headline, heading.overline);
  useEffect(() => nameWindow(windowName), [windowName]);
  return (
    <View style={styles.screen}>
      {wide && <SidePanel {...heading} />}
      <AboveKeyboard role="main" style={[styles.fill, { marginTop: insets.top }]}>
        <FormScroller contentContainerStyle={[styles.scroller, { paddingBottom: insets.bottom }]}>
          <Column gap="xl" style={styles.column}>
            {!wide && <Masthead {...heading} />}
            <Card style={styles.card}>{children}</Card>
          </Column>
        </FormScroller>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: palette.canvas },
  fill: { flex: 1 },
  panel: { flexGrow: 0, width: '42%', maxWidth: 600, backgroundColor: palette.navyDeep },
  panelContent: { flexGrow: 1, justifyContent: 'center', gap: space.xxl, padding: 2 * space.xl },
  display: { fontSize: 36, lineHeight: 44, color: palette.onNavy },
  crest: { padding: space.md, borderRadius: corner.card, backgroundColor: palette.navy },
  crestOnNavy: { backgroundColor: palette.card },
  scroller: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
  card: { gap: space.lg, padding: space.xl },
});
