import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DoseDetail } from '@/domain/dose';
import { canRescheduleDose } from '@/domain/dose-actions';
import { useFormatter } from '@/state/formatter-context';
import { Button } from '@/ui/button';
import { spacing } from '@/ui/tokens';

import { formatDoseLabel } from './dose-text';
import { useDoseActions } from './use-dose-actions';

interface DoseActionButtonsProps {
  dose: DoseDetail;
  isPrimary: boolean;
  /** Opens the sheet of an action that needs a time. */
  onOpenRoute: (href: Href) => void;
  onRecorded?: () => void;
}

/** The three actions of a pending dose. */
export function DoseActionButtons({
  dose,
  isPrimary,
  onOpenRoute,
  onRecorded,
}: DoseActionButtonsProps): ReactElement {
  const doseLabel = formatDoseLabel(dose, useFormatter());
  const { takeDose, skipDoses } = useDoseActions(onRecorded);

  return (
    <View style={styles.row}>
      <Button
        title="Mark taken"
        label={`Mark taken: ${doseLabel}`}
        size="medium"
        variant={isPrimary ? 'primary' : 'tonal'}
        style={[styles.button, styles.takeButton]}
        onPress={() => takeDose(dose, onOpenRoute)}
      />
      <Button
        title="Skip"
        label={`Skip: ${doseLabel}`}
        size="medium"
        variant="neutral"
        style={styles.button}
        onPress={() => skipDoses([dose.id])}
      />
      {canRescheduleDose(dose) && (
        <Button
          title="Reschedule"
          label={`Reschedule: ${doseLabel}`}
          size="medium"
          variant="neutral"
          style={styles.button}
          onPress={() => onOpenRoute(`/reschedule/${dose.id}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  takeButton: { flexGrow: 1.5 },
});
