import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TAB_HEIGHT = 55;
const TAB_ICON_SIZE = 24;

/** `name` is the route's file in `src/app/(tabs)`. */
export const TABS = [
  { name: 'index', title: 'Calendar', icon: CalendarDays },
  { name: 'cycles', title: 'Cycles', icon: ChartNoAxesGantt },
  { name: 'log', title: 'Log', icon: NotebookPen },
  { name: 'settings', title: 'Settings', icon: Settings2 },
];

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  tab: { name, title, icon },
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      // iOS has no accessibility trait for the role "tab".
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={title}
      aria-selected={isSelected}
      accessibilityLargeContentTitle={title}
      accessibilityShowsLargeContentViewer
      style={styles.tab}
      onPress={() => navigation.navigate(name)}
    >
      <Icon source={icon} size={TAB_ICON_SIZE} color={color} />
      <Text variant="caption" color={color} allowFontScaling={false}>
        {title}
      </Text>
    </Touchable>
  );
});

/** The router's own bar draws each icon twice, and renders all four tabs on every navigation. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
