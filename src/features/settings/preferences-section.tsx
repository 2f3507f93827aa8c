import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCustomMetricTypes } from '@/db/metric-types';
import { updatePreferences } from '@/db/settings';
import { LENGTH_UNITS, MASS_UNITS } from '@/domain/settings';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useSettings } from '@/state/use-settings';
import { FieldRow } from '@/ui/field-row';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';

const UNIT_CONTROL_WIDTH = 112;

interface UnitRowProps<Unit> {
  title: string;
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

function UnitRow<Unit extends string>({
  title,
  units,
  ...controlProps
}: UnitRowProps<Unit>): ReactElement {
  const options = units.map((unit) => ({ value: unit, title: unit }));

  return (
    <FieldRow title={title}>
      <View style={styles.unitControl}>
        <SegmentedControl label={`${title} unit`} options={options} {...controlProps} />
      </View>
    </FieldRow>
  );
}

export function PreferencesSection(): ReactElement {
  const formatter = useFormatter();
  const { massUnit, lengthUnit, weekStart } = useSettings();
  const customMetricCount = useDatabaseQuery(listCustomMetricTypes).length;
  const savePreferences = useDatabaseMutation(updatePreferences);

  return (
    <>
      <SectionHeader title="Preferences" />
      <RowGroup>
        <UnitRow
          title="Weight"
          units={MASS_UNITS}
          value={massUnit}
          onChange={(unit) => savePreferences({ massUnit: unit })}
        />
        <UnitRow
          title="Length"
          units={LENGTH_UNITS}
          value={lengthUnit}
          onChange={(unit) => savePreferences({ lengthUnit: unit })}
        />
        <ListRow
          title="Week starts on"
          value={formatter.formatWeekday(weekStart, 'weekday')}
          onPress={() => router.navigate('/week-start')}
        />
        <ListRow
          title="Custom metrics"
          value={customMetricCount === 0 ? 'None' : String(customMetricCount)}
          onPress={() => router.navigate('/custom-metrics')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: UNIT_CONTROL_WIDTH },
});
