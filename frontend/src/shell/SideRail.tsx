import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Medallion } from '@/components/Badges';
import { Tap } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space, widths } from '@/components/theme';
import { Words } from '@/components/Words';
import { destinationsFor, isWithin } from '@/navigation/destinations';
import { openPath } from '@/navigation/openPath';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';

export function SideRail(): ReactElement {
  const t = useCommonText();
  const me = useMe();
  const pathname = usePathname();
  const { top, bottom } = useSafeAreaInsets();
  const clearOfBars = { marginTop: top, marginBottom: bottom };
  return (
    <ScrollView
      role="navigation"
      aria-label={t('mainMenu')}
      style={[styles.rail, clearOfBars]}
      contentContainerStyle={styles.content}
    >
      <Words kind="strong" color={palette.onNavy} numberOfLines={3} style={styles.club}>
        {me.club.name}
      </Words>
      <Row style={styles.account}>
        <Medallion name={me.displayName} />
        <Column gap="xs" grow>
          <Words kind="label" color={palette.onNavy} numberOfLines={2}>
            {me.displayName}
          </Words>
          <Words kind="tag" color={palette.onNavyQuiet}>
            {t(me.role)}
          </Words>
        </Column>
      </Row>
      {destinationsFor(me.role).map((destination) => {
        const { name, path, icon } = destination;
        const current = isWithin(destination, pathname);
        const ink = current ? palette.text : palette.onNavyQuiet;
        return (
          <Tap
            key={name}
            testID={`rail-${name}`}
            aria-label={t(name)}
            aria-current={current}
            onPress={() => openPath(path)}
            style={[styles.item, current && styles.current]}
          >
            <Icon name={icon} color={ink} />
            <Words kind="label" color={ink}>
              {t(name)}
            </Words>
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { width: widths.rail, flexGrow: 0, flexShrink: 0, backgroundColor: palette.navy },
  content: { padding: space.md, gap: space.xs },
  club: { margin: space.md },
  account: {
    backgroundColor: palette.navyDeep,
    borderRadius: corner.control,
    padding: space.md,
    marginBottom: space.md,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  current: { backgroundColor: palette.cyan },
});
