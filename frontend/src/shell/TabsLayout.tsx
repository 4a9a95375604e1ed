import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { palette, typeScale } from '@/components/theme';
import { useIsWide } from '@/components/useIsWide';
import { DESTINATIONS } from '@/navigation/destinations';
import { useCommonText } from '@/text/common';

const BAR_HEIGHT = 60;

export function TabsLayout(): ReactElement {
  const t = useCommonText();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={(bar) =>
        !wide && (
          <View role="navigation" aria-label={t('mainMenu')}>
            <BottomTabBar {...bar} />
          </View>
        )
      }
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: 'below-icon',
        // Five labels have no room to grow. iOS shows a large one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          // Takes back the item's padding, which would cut the longest label on a small phone.
          marginHorizontal: -5,
          maxWidth: 96,
          fontFamily: 'System',
          fontSize: 11,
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
