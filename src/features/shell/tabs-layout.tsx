import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/icon';
import { useColors } from '@/ui/theme';
import { typography } from '@/ui/tokens';

import { AutomaticNavigation } from './automatic-navigation';

const TAB_BAR_HEIGHT = 56;
const TAB_ICON_SIZE = 24;

const TABS = [
  { name: 'index', title: 'Calendar', icon: CalendarDays },
  { name: 'cycles', title: 'Cycles', icon: ChartNoAxesGantt },
  { name: 'log', title: 'Log', icon: NotebookPen },
  { name: 'settings', title: 'Settings', icon: Settings2 },
];

export function TabsLayout(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <>
      <AutomaticNavigation />
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelStyle: { ...typography.caption, fontWeight: 'normal' },
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        }}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => (
                <Icon
                  source={icon}
                  size={TAB_ICON_SIZE}
                  color={focused ? 'accent' : 'textSecondary'}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </>
  );
}
