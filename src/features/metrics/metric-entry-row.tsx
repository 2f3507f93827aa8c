import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import { isJsonEqual } from '@/domain/equality';
import type { MetricEntry } from '@/domain/metric';
import {
  appendUnitSymbol,
  convertFromSI,
  getMetricChange,
  type MetricUnit,
} from '@/domain/metric-units';
import { useFormatter } from '@/state/formatter-context';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/ui/tokens';

import { formatFixedNumber, formatSignedChange } from './metric-text';

interface MetricEntryRowProps {
  entry: MetricEntry;
  previousEntry?: MetricEntry;
  unit: MetricUnit;
  /** The same for every row of a list. */
  decimalCount: number;
  today: LocalDate;
}

function MetricEntryRowContent(props: MetricEntryRowProps): ReactElement {
  const { entry, previousEntry, unit, decimalCount, today } = props;
  const formatter = useFormatter();
  const dateText = formatter.formatRelativeDate(entry.date, today);
  const value = convertFromSI(entry.valueSI, unit);
  const valueText = appendUnitSymbol(formatFixedNumber(value, decimalCount, formatter), unit);
  const changeText =
    previousEntry &&
    formatSignedChange(
      getMetricChange(previousEntry.valueSI, entry.valueSI, unit),
      decimalCount,
      formatter,
    );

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

export const MetricEntryRow = memo(MetricEntryRowContent, isJsonEqual);
