import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { countRecordedDoses, countUpcomingDoses } from '@/db/cycle-doses';
import { archiveCycle, deleteCycle, endCycle, unarchiveCycle } from '@/db/cycle-writes';
import { listOpenCycleVialIds } from '@/db/vial-writes';
import type { Cycle } from '@/domain/cycle';
import { formatCount } from '@/domain/plural';
import { useRouteCycle } from '@/features/cycles/use-route-cycle';
import { useConfirmation } from '@/state/confirmation';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

/** This sheet and the deleted cycle's timeline. */
const DELETED_SCREEN_COUNT = 2;

function CycleMenu({ cycle }: { cycle: Cycle }): ReactElement {
  const now = useNow();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useConfirmation();
  const upcomingCount = useDatabaseQuery(countUpcomingDoses, cycle.id, now);
  const recordedCount = useDatabaseQuery(countRecordedDoses, cycle.id);
  const hasOpenVials = useDatabaseQuery(listOpenCycleVialIds, cycle.id).length > 0;
  const writeEnd = useDatabaseMutation(endCycle, { successMessage: 'Cycle ended' });
  const writeArchive = useDatabaseMutation(archiveCycle, { successMessage: 'Cycle archived' });
  const writeUnarchive = useDatabaseMutation(unarchiveCycle, { successMessage: 'Cycle restored' });
  const writeDeletion = useDatabaseMutation(deleteCycle, { successMessage: 'Cycle deleted' });
  const endingMessage = `This removes ${formatCount(upcomingCount, 'upcoming dose')} and can’t be undone. What you have logged stays.`;

  function commitAndClose(write: typeof writeEnd): void {
    if (write(cycle.id).isSuccess) {
      closeScreen();
    }
  }

  function confirmEnding(confirmTitle: string, write: typeof writeEnd): void {
    requestConfirmation({
      title: `${confirmTitle}?`,
      message: endingMessage,
      confirmTitle,
      isDestructive: true,
      onConfirm: () => commitAndClose(write),
    });
  }

  function requestArchive(): void {
    if (upcomingCount > 0) {
      confirmEnding('End and archive', writeArchive);
    } else {
      commitAndClose(writeArchive);
    }
  }

  function confirmDeletion(): void {
    const countText = formatCount(recordedCount, 'logged dose');
    const doseText =
      recordedCount > 0 ? ` and its ${countText} (taken, skipped or rescheduled)` : '';
    const vialText = hasOpenVials ? ', and closes the vials they came from' : '';
    requestConfirmation({
      title: 'Delete this cycle?',
      message: `This deletes “${cycle.name}”${doseText}${vialText}. It can’t be undone.`,
      confirmTitle: 'Delete cycle',
      isDestructive: true,
      onConfirm: () => {
        if (writeDeletion(cycle.id).isSuccess) {
          navigation.dispatch(StackActions.pop(DELETED_SCREEN_COUNT));
        }
      },
    });
  }

  return (
    <Sheet title={cycle.name}>
      <RowGroup>
        {upcomingCount > 0 && (
          <ListRow
            icon={CircleStop}
            title="End"
            subtitle="Stop now and keep the history"
            onPress={() => confirmEnding('End cycle', writeEnd)}
          />
        )}
        {cycle.archivedAt === null ? (
          <ListRow
            icon={Archive}
            title="Archive"
            subtitle="Move it out of your list"
            onPress={requestArchive}
          />
        ) : (
          <ListRow
            icon={ArchiveRestore}
            title="Unarchive"
            subtitle="Put it back in your list"
            onPress={() => commitAndClose(writeUnarchive)}
          />
        )}
        <ListRow
          icon={Trash}
          title="Delete"
          subtitle="Remove it with all its doses"
          isDestructive
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Sheet>
  );
}

export function CycleMenuSheet(): ReactElement {
  const cycle = useRouteCycle();
  return cycle ? <CycleMenu cycle={cycle} /> : <MissingScreen />;
}
