import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isStopped } from '@/domain/component';
import type { LocalDate } from '@/domain/dates';
import { getPlannedAmount } from '@/domain/dose-actions';
import { formatCadence } from '@/domain/plan-text';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/tokens';

import { LABEL_HEIGHT, type BarLayout } from './timeline-layout';

interface BarLabelProps {
  bar: BarLayout;
  startDate: LocalDate;
  today: LocalDate;
}

/** Lies over the scroller, so it stays in view while the bar moves. */
export function BarLabel({
  bar: { component, labelTop },
  startDate,
  today,
}: BarLabelProps): ReactElement {
  const formatter = useFormatter();
  const { plannedAmount, unit } = getPlannedAmount({ startDate, component }, today);
  const cadenceText = isStopped(component) ? 'stopped' : formatCadence(component, formatter);

  return (
    <View style={[styles.label, { top: labelTop }]}>
      <Text
        role="heading"
        variant="secondaryStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {component.itemName}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.plan}
      >
        {formatter.formatAmount(plannedAmount, unit)} · {cadenceText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
  plan: { flexShrink: 0, maxWidth: '65%', marginBottom: 1 },
});
