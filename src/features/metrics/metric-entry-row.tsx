import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { MetricEntry } from '@/domain/metric';
import { getMetricChange, type MetricUnit } from '@/domain/metric-units';
import { useFormatter } from '@/state/formatter-context';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/ui/tokens';

import { formatMetricValue, formatSignedChange } from './metric-text';

interface MetricEntryRowProps {
  entry: MetricEntry;
  previousEntry?: MetricEntry;
  unit: MetricUnit;
  today: LocalDate;
}

export function MetricEntryRow(props: MetricEntryRowProps): ReactElement {
  const { entry, previousEntry, unit, today } = props;
  const formatter = useFormatter();
  const dateText = formatter.formatRelativeDate(entry.date, today);
  const valueText = formatMetricValue(entry.valueSI, unit, formatter);
  const changeText =
    previousEntry &&
    formatSignedChange(getMetricChange(previousEntry.valueSI, entry.valueSI, unit), formatter);

  return (
    <ListRow
      title={dateText}
      label={[dateText, valueText, changeText].filter(Boolean).join(', ')}
      trailing={
        <>
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {changeText}
          </Text>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {valueText}
          </Text>
        </>
      }
      onPress={() => router.navigate(`/metric?entryId=${entry.id}`)}
    />
  );
}
