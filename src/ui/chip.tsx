import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  title: string;
  /** Set it for one choice among several; without it the chip is a plain button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ title, isSelected, disabled, onPress }: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={title}
      aria-checked={isSelected}
      disabled={disabled}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text variant="secondaryStrong" color={isSelected ? 'surface' : 'text'} numberOfLines={1}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: sizes.valuePill,
    justifyContent: 'center',
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPill: { backgroundColor: colors.text },
}));
