import { router, useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { listUncountedDoses, listVialDoses } from '@/db/vial-doses';
import { canReopenVial, closeVials, deleteVial, reopenVial } from '@/db/vial-writes';
import { formatCount } from '@/domain/plural';
import type { VialDetail } from '@/domain/vial';
import { useConfirmation } from '@/state/confirmation';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { useCountOffer } from './use-count-offer';
import { useRouteVial } from './use-route-vial';
import { formatMixture } from './vial-text';

/** This sheet and the deleted vial's screen. */
const DELETED_SCREEN_COUNT = 2;

function DeleteVialRow({ vialId }: { vialId: string }): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const doseCount = useDatabaseQuery(listVialDoses, vialId).length;
  const writeDeletion = useDatabaseMutation(deleteVial, {
    successMessage: 'Vial deleted',
    isSingleUse: true,
  });
  const dosesText =
    doseCount === 0
      ? 'No dose is logged from it.'
      : `Its ${formatCount(doseCount, 'dose stays', 'doses stay')} in your log, without a vial.`;

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this vial?',
      message: `${dosesText} This can’t be undone.`,
      confirmTitle: 'Delete vial',
      isDestructive: true,
      onConfirm: () => {
        if (writeDeletion(vialId).isSuccess) {
          navigation.dispatch(StackActions.pop(DELETED_SCREEN_COUNT));
        }
      },
    });
  }

  return (
    <ListRow
      icon={Trash}
      title="Delete"
      subtitle="Its doses stay logged"
      isDestructive
      onPress={confirmDeletion}
    />
  );
}

function VialMenu({ vial }: { vial: VialDetail }): ReactElement {
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const offerCount = useCountOffer();
  const uncountedCount = useDatabaseQuery(listUncountedDoses, vial.id).length;
  const canReopen = useDatabaseQuery(canReopenVial, vial);
  const writeClosure = useDatabaseMutation(closeVials, {
    successMessage: 'Vial closed',
    isSingleUse: true,
  });
  const writeReopening = useDatabaseMutation(reopenVial, {
    successMessage: 'Vial reopened',
    isSingleUse: true,
  });

  function closeIfSaved({ isSuccess }: { isSuccess: boolean }): void {
    if (isSuccess) {
      closeScreen();
    }
  }

  function openCountOffer(): void {
    closeScreen();
    offerCount(vial.id);
  }

  return (
    <Sheet title={vial.itemName} subtitle={formatMixture(vial, formatter)}>
      <RowGroup>
        <ListRow
          icon={Pencil}
          title="Edit"
          subtitle="Fix a number or date"
          onPress={() => router.replace(`/editor/vial?vialId=${vial.id}`)}
        />
        {uncountedCount > 0 && (
          <ListRow
            icon={ListChecks}
            title="Count earlier doses"
            subtitle={`${uncountedCount} logged since mixing`}
            onPress={openCountOffer}
          />
        )}
        {vial.closedAt === null && (
          <ListRow
            icon={CircleCheck}
            title="Close vial"
            subtitle="Used up or discarded"
            onPress={() => closeIfSaved(writeClosure([vial.id]))}
          />
        )}
        {canReopen && (
          <ListRow
            icon={RotateCcw}
            title="Reopen"
            subtitle="Use it for doses again"
            onPress={() => closeIfSaved(writeReopening(vial.id))}
          />
        )}
        <DeleteVialRow vialId={vial.id} />
      </RowGroup>
    </Sheet>
  );
}

export function VialMenuSheet(): ReactElement {
  // The rows stay as they were while the sheet closes, so a double tap cannot close and reopen.
  const [vial] = useState(useRouteVial());
  return vial ? <VialMenu vial={vial} /> : <MissingScreen />;
}
