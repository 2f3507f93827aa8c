import { router } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteExtraDose } from '@/db/dose-edits';
import type { DoseDetail } from '@/domain/dose';
import { canRescheduleDose, canUndoDose } from '@/domain/dose-actions';
import type { Now } from '@/domain/time';
import { useDoseActions } from '@/features/doses/use-dose-actions';
import { findShiftedComponent, useFollowUpOffers } from '@/features/doses/use-follow-up-offers';
import { useConfirmation } from '@/state/confirmation';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import type { IconSource } from '@/ui/icon';
import { spacing } from '@/ui/tokens';

function OptionButton(props: {
  icon: IconSource;
  title: string;
  onPress: () => void;
}): ReactElement {
  return <Button size="medium" variant="surface" style={styles.button} {...props} />;
}

interface DoseOptionsProps {
  dose: DoseDetail;
  now: Now;
  hasUnsavedChanges: boolean;
  /** Closes the form without asking about its unsaved changes. */
  onDone: () => void;
}

/** The actions in Dose Edit that apply at once, apart from the form's Save. */
export const DoseOptions = memo(function DoseOptions({
  dose,
  now,
  hasUnsavedChanges,
  onDone,
}: DoseOptionsProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const { revertDose } = useDoseActions(onDone);
  const { offerShift } = useFollowUpOffers();
  const shiftedComponent = useDatabaseQuery(findShiftedComponent, dose, now);
  // The shift counts from the saved date taken, which the form may no longer show.
  const canShift = shiftedComponent !== null && !hasUnsavedChanges;
  const writeDeletion = useDatabaseMutation(deleteExtraDose, { successMessage: 'Dose deleted' });

  function requestUndo(): void {
    if (!hasUnsavedChanges) {
      revertDose(dose.id);
      return;
    }
    requestConfirmation({
      title: 'Undo and discard changes?',
      message: 'What you entered has not been saved.',
      confirmTitle: 'Undo and discard',
      cancelTitle: 'Keep editing',
      isDestructive: true,
      onConfirm: () => revertDose(dose.id),
    });
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this extra dose?',
      message: 'It is removed from your log. This can’t be undone.',
      confirmTitle: 'Delete dose',
      isDestructive: true,
      onConfirm: () => {
        if (writeDeletion(dose.id).isSuccess) {
          onDone();
        }
      },
    });
  }

  return (
    <View style={styles.row}>
      {canUndoDose(dose, now) && <OptionButton icon={Undo2} title="Undo" onPress={requestUndo} />}
      {canRescheduleDose(dose) && (
        <OptionButton
          icon={CalendarClock}
          title="Reschedule"
          onPress={() => router.replace(`/reschedule/${dose.id}`)}
        />
      )}
      {canShift && (
        <OptionButton
          icon={CalendarArrowDown}
          title="Move later doses too"
          onPress={() => offerShift(dose.id)}
        />
      )}
      {dose.origin === 'unplanned' && (
        <OptionButton icon={Trash} title="Delete" onPress={confirmDeletion} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
