import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MetricType } from '@/domain/metric';
import { Chip } from '@/ui/chip';
import { spacing } from '@/ui/tokens';

const MAX_CHIP_WIDTH = 200;
/** The selected chip's distance from the left margin. The widest chip still fits in 320 points. */
const SELECTED_CHIP_OFFSET = 88;

interface MetricTypeChipsProps {
  types: MetricType[];
  selectedType: MetricType;
  /** Follows the last chip. */
  trailing?: ReactNode;
  onSelect: (type: MetricType) => void;
}

/** One scrolling line of chips that extends over the screen's margins. */
export const MetricTypeChips = memo(function MetricTypeChips(
  props: MetricTypeChipsProps,
): ReactElement {
  const { types, selectedType, trailing, onSelect } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef<Record<string, number>>({});

  const scrollToSelectedChip = useCallback(() => {
    const offset = chipOffsetsRef.current[selectedType.id] ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_OFFSET) });
  }, [selectedType.id]);

  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  function recordChipOffset(typeId: string, { nativeEvent }: LayoutChangeEvent): void {
    chipOffsetsRef.current[typeId] = nativeEvent.layout.x;
    if (typeId === selectedType.id) {
      scrollToSelectedChip();
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label="Metric" style={styles.chips}>
        {types.map((type) => (
          <View
            key={type.id}
            style={styles.chip}
            onLayout={(event) => recordChipOffset(type.id, event)}
          >
            <Chip
              title={type.name}
              isSelected={type.id === selectedType.id}
              onPress={() => onSelect(type)}
            />
          </View>
        ))}
      </View>
      {trailing}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
