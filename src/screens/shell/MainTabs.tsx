import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/layout/Icon';
import { usePalette } from '@/components/themed';
import { fonts, size, space, typeScale } from '@/theme';
import { homeText } from '@/wording/calculators';
import { historyText } from '@/wording/history';
import { settingsText } from '@/wording/settings';

const TABS = [
  { name: 'index', title: homeText.tab, icon: 'calculator' },
  { name: 'history', title: historyText.title, icon: 'time' },
  { name: 'settings', title: settingsText.title, icon: 'settings' },
] as const;

export function MainTabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.strong, fontWeight: 'normal', fontSize: typeScale.tab },
        tabBarStyle: {
          height: size.header + space.tight + bottom,
          backgroundColor: palette.card,
          borderTopColor: palette.divider,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                ink={focused ? 'action' : 'secondary'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
