import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { palette, typeScale } from '@/components/theme';
import { useIsWide } from '@/components/useIsWide';
import { useCommonText } from '@/text/common';
import { DESTINATIONS } from './destinations';

const BAR_HEIGHT = 60;

export function TabsLayout(): ReactElement {
  const t = useCommonText();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={wide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: typeScale.tag.fontSize,
          lineHeight: typeScale.tag.lineHeight,
          fontWeight: '600',
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom, backgroundColor: palette.card, borderTopColor: palette.line },
      }}
    >
      {DESTINATIONS.filter(({ tab }) => tab).map(({ name, tab, icon }) => (
        <Tabs.Screen
          key={name}
          name={tab}
          options={{
            title: t(name),
            tabBarAccessibilityLabel: t(name),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
