import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

export interface SegmentOption<Value> {
  value: Value;
  title: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  disabled = false,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radius.control + TRACK_PADDING,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: TRACK_PADDING,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
