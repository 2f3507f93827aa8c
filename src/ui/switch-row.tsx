import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import type { IconSource } from './icon';
import { ListRow } from './list-row';
import { useColors } from './theme';
import { lightColors } from './tokens';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View and Pressable, Switch does not convert `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          trackColor={{ true: colors.accent, false: colors.neutral }}
          thumbColor={lightColors.surface}
          onValueChange={onChange}
        />
      }
    />
  );
}
