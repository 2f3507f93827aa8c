import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { endSideEffect, saveSideEffect } from '@/db/side-effects';
import type { LocalDate } from '@/domain/dates';
import type { SideEffect } from '@/domain/side-effect';
import { useServices } from '@/services/services-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { radius, sizes, spacing } from '@/ui/tokens';

import { SideEffectRow } from './side-effect-row';

const NOTE_LINE_COUNT = 3;

interface OngoingCardProps {
  sideEffect: SideEffect;
  today: LocalDate;
  onEnded: () => void;
}

/** Stays in place once the side effect has ended, so a double tap cannot reach another card. */
export function OngoingCard({ sideEffect, today, onEnded }: OngoingCardProps): ReactElement {
  const { id, name, notes, ongoing } = sideEffect;
  const styles = useStyles();
  const { haptics } = useServices();
  const writeEnd = useDatabaseMutation(endSideEffect, { successMessage: 'Marked as stopped' });
  const writeSideEffect = useDatabaseMutation(saveSideEffect);

  function markEnded(): void {
    if (writeEnd(id).isSuccess) {
      haptics.playSuccess();
      onEnded();
    }
  }

  function markOngoing(): void {
    writeSideEffect({ ...sideEffect, ongoing: true, durationMinutes: null });
  }

  return (
    <Card style={styles.card}>
      <SideEffectRow sideEffect={sideEffect} today={today} />
      <View style={styles.body}>
        {notes !== null && <Text numberOfLines={NOTE_LINE_COUNT}>{notes}</Text>}
        {ongoing ? (
          <Button
            title="It has stopped"
            label={`It has stopped: ${name}`}
            size="medium"
            variant="tonal"
            onPress={markEnded}
          />
        ) : (
          <>
            <View style={styles.stopped}>
              <Text variant="secondaryStrong" color="success" align="center">
                Stopped
              </Text>
            </View>
            <Button
              title="Undo"
              label={`Undo: ${name}`}
              icon={Undo2}
              size="medium"
              variant="plain"
              style={styles.undoButton}
              onPress={markOngoing}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, paddingTop: spacing.xs },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xxs },
  stopped: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.successMuted,
  },
  undoButton: { marginVertical: -spacing.sm },
}));
