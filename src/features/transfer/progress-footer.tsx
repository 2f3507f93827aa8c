import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import type { TransferProgress, TransferStep } from '@/workflows/transfer-task';

/** Cancel appears where the task's button was, so the second tap of a double tap must miss it. */
const CANCEL_DELAY_MS = 400;

const STEP_TITLES: Record<TransferStep, string> = {
  reading: 'Reading your log',
  copyingPhotos: 'Copying photos',
  packing: 'Making the file',
  unpacking: 'Checking the file',
  checkingRecords: 'Checking records',
  checkingPhotos: 'Checking photos',
  saving: 'Saving',
};

interface ProgressFooterProps {
  progress: TransferProgress;
  onCancel: () => void;
}

export function ProgressFooter({ progress, onCancel }: ProgressFooterProps): ReactElement {
  const colors = useColors();
  const { step, fraction, fileCounts } = progress;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const canCancel = hasDelayElapsed && step !== 'saving';

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), CANCEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Text aria-live="polite" variant="bodyStrong" style={styles.title}>
            {STEP_TITLES[step]}
          </Text>
          {fileCounts ? (
            <Text color="textSecondary">
              {fileCounts.completedCount} of {fileCounts.totalCount}
            </Text>
          ) : (
            <ActivityIndicator aria-hidden color={colors.accent} />
          )}
        </View>
        <ProgressBar label={STEP_TITLES[step]} fraction={fraction} />
      </Card>
      <Button title="Cancel" variant="neutral" disabled={!canCancel} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
