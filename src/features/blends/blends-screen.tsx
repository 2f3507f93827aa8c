import { router } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import type { ReactElement } from 'react';

import { listBlends } from '@/db/blends';
import { getItemName } from '@/domain/item';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';

export function BlendsScreen(): ReactElement {
  const formatter = useFormatter();
  const blends = useDatabaseQuery(listBlends);

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button title="New blend" onPress={() => router.navigate('/editor/blend')} />}
    >
      <PageTitle title="Blends" />
      {blends.length === 0 && (
        <EmptyState
          icon={Blend}
          title="No blends yet"
          message="Save what one vial holds, then add it to any cycle."
        />
      )}
      <RowGroup>
        {blends.map(({ id, name, ingredients }) => (
          <ListRow
            key={id}
            icon={Blend}
            title={name}
            subtitle={ingredients
              .map(
                (item) =>
                  `${getItemName(item)} · ${formatter.formatAmount(item.amount, item.unit)}`,
              )
              .join('\n')}
            onPress={() => router.navigate(`/editor/blend?blendId=${id}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
