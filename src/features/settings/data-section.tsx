import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { AppLockRow } from '@/features/app-lock/app-lock-row';
import { useLastExportText } from '@/features/export/use-last-export-text';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';

export function DataSection(): ReactElement {
  const lastExportText = useLastExportText();

  return (
    <>
      <SectionHeader title="Your data" detail={lastExportText} />
      <RowGroup>
        <AppLockRow />
        <ListRow icon={Share} title="Export" onPress={() => router.navigate('/export')} />
        <ListRow
          icon={Table}
          title="Export as spreadsheet"
          onPress={() => router.navigate('/spreadsheet')}
        />
        <ListRow icon={Download} title="Import" onPress={() => router.navigate('/import')} />
        <ListRow
          icon={Trash}
          title="Clear all data"
          isDestructive
          onPress={() => router.navigate('/clear-data')}
        />
      </RowGroup>
    </>
  );
}
