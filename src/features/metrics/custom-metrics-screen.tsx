import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { listCustomMetricTypes } from '@/db/metric-types';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';

import { UNIT_KIND_ICONS, UNIT_KIND_TITLES } from './unit-kind-style';

export function CustomMetricsScreen(): ReactElement {
  const types = useDatabaseQuery(listCustomMetricTypes);

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button title="New metric" onPress={() => router.navigate('/custom-metric')} />}
    >
      <PageTitle title="Custom metrics" />
      {types.length === 0 && (
        <EmptyState
          icon={Ruler}
          title="No custom metrics yet"
          message="Add anything else you measure. It gets its own chart on the Log tab."
        />
      )}
      <RowGroup>
        {types.map(({ id, name, unitKind }) => (
          <ListRow
            key={id}
            icon={UNIT_KIND_ICONS[unitKind]}
            title={name}
            subtitle={UNIT_KIND_TITLES[unitKind]}
            onPress={() => router.navigate(`/custom-metric?entryId=${id}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
