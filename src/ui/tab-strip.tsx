import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { SegmentOption } from './segmented-control';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from './tokens';
import { Touchable } from './touchable';
import { useLayoutWidth } from './use-layout-width';

/** Below this width five titles fit only in the smaller type. */
const COMPACT_WIDTH = 370;

interface TabStripProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs below a `TabHeader`. They scroll sideways if large text makes them overflow. */
export function TabStrip<Value>({ options, value, onChange }: TabStripProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth(0);
  const isCompact = width < COMPACT_WIDTH;

  return (
    <View style={styles.strip} onLayout={onLayout}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={[styles.tabs, isCompact && styles.compactTabs]}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.title}
                role="tab"
                label={option.title}
                aria-selected={isSelected}
                style={[styles.tab, isSelected && styles.selectedTab]}
                onPress={() => onChange(option.value)}
              >
                <Text
                  variant={isCompact ? 'captionStrong' : 'secondaryStrong'}
                  color={isSelected ? 'text' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {option.title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { borderBottomWidth: 1, borderColor: colors.border },
  scrollContent: { flexGrow: 1 },
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.lg,
  },
  compactTabs: { paddingHorizontal: spacing.sm + spacing.xxs },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
}));
