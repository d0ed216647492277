import { Icon, maxFontScale, Text, usePalette } from '@casita/ui';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../i18n/locale-context';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'sensors', labelKey: 'tabs.sensors', icon: 'shield-checkmark' },
  { routeName: 'support', labelKey: 'tabs.support', icon: 'chatbubbles' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabLayout(): ReactNode {
  const { getText } = useLocale();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.background },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: palette.surface,
          borderTopColor: palette.border,
        },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            tabBarAccessibilityLabel: getText(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={22}
                color={focused ? palette.tones.accent.text : palette.textMuted}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="badge"
                tone={focused ? 'accent' : 'muted'}
                maxFontSizeMultiplier={maxFontScale.tab}
              >
                {getText(labelKey)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
