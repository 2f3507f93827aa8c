import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, getDatePart, getLaterDate, type LocalDate } from '@/domain/dates';
import { listVialDoses } from '@/db/vial-doses';
import { formatCount } from '@/domain/plural';
import { SYRINGE_CAPACITIES } from '@/domain/vial';
import { DateField } from '@/features/forms/date-time-fields';
import { formatSyringeSize } from '@/features/vials/vial-text';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field-row';
import { HeroNumberField } from '@/ui/hero-number-field';
import { IconButton } from '@/ui/icon-button';
import { RowGroup } from '@/ui/row-group';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useTextField } from '@/ui/use-text-field';
import { ValueButton } from '@/ui/value-button';

import type { VialFormControl } from './vial-form';

export const VolumeField = memo(function VolumeField({
  control,
}: {
  control: VialFormControl;
}): ReactElement {
  const field = useTextField(control, 'volumeMl');

  return (
    <HeroNumberField label="Liquid" suffix="mL" {...field}>
      <Text variant="secondary" color="textSecondary">
        The water you added, or the whole volume of a vial that came mixed.
      </Text>
    </HeroNumberField>
  );
});

export const SyringeField = memo(function SyringeField({
  control,
}: {
  control: VialFormControl;
}): ReactElement {
  const formatter = useFormatter();
  const { value, onChange } = useController({ control, name: 'syringeCapacity' }).field;
  const options = SYRINGE_CAPACITIES.map((capacity) => ({
    value: capacity,
    title: formatSyringeSize(capacity, formatter),
  }));

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        Your U-100 syringe, marked up to {value} units
      </Text>
      <SegmentedControl label="Syringe size" options={options} value={value} onChange={onChange} />
    </Card>
  );
});

interface DateFieldsProps {
  control: VialFormControl;
  vialId: string;
  today: LocalDate;
}

export const DateFields = memo(function DateFields({
  control,
  vialId,
  today,
}: DateFieldsProps): ReactElement {
  const { value: mixedDate, onChange: setMixedDate } = useController({
    control,
    name: 'mixedDate',
  }).field;
  const { field, fieldState } = useController({ control, name: 'discardDate' });
  const { value: discardDate, onChange: setDiscardDate, ref: errorRef } = field;
  const earlierCount = useDatabaseQuery(listVialDoses, vialId).filter(
    ({ actualAt }) => getDatePart(actualAt) < mixedDate,
  ).length;
  const storageDayCount = discardDate === null ? 0 : countDaysBetween(mixedDate, discardDate);

  return (
    <RowGroup>
      <FieldRow
        title="Mixed"
        hint={
          earlierCount > 0
            ? `${formatCount(earlierCount, 'earlier dose')} will no longer count in this vial.`
            : undefined
        }
      >
        <DateField
          label="Date mixed"
          value={mixedDate}
          maximumDate={getLaterDate(today, mixedDate)}
          onChange={setMixedDate}
        />
      </FieldRow>
      <FieldRow
        title="Discard by"
        hint={
          storageDayCount > 0 ? `${formatCount(storageDayCount, 'day')} after mixing` : undefined
        }
        error={fieldState.error?.message}
        errorRef={errorRef}
      >
        {discardDate === null ? (
          // The date starts on today, because the app suggests no storage time.
          <ValueButton label="Discard by" text="Not set" onPress={() => setDiscardDate(today)} />
        ) : (
          <>
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                label="Remove discard date"
                variant="plainMuted"
                onPress={() => setDiscardDate(null)}
              />
            </View>
            <DateField
              label="Discard date"
              value={discardDate}
              minimumDate={mixedDate}
              onChange={setDiscardDate}
            />
          </>
        )}
      </FieldRow>
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  // Takes over the gap after the title, so that the row fits a narrow phone.
  removeButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});
