import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTimePart } from '@/domain/dates';
import { isRecorded, type DoseDetail } from '@/domain/dose';
import { canUndoDose } from '@/domain/dose-actions';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { rowStyles } from '@/ui/row-styles';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DoseCheck } from './dose-check';
import { DoseNotes } from './dose-notes';
import { describeStatus, formatDoseAmount, formatDoseLabel, isDueSoon } from './dose-text';
import { UndoButton } from './undo-button';
import { useDoseActions } from './use-dose-actions';

const TIME_COLUMN_WIDTH = 46;

/** A dose on one line, with a check that marks it taken. */
export function DoseRow({ dose, now }: { dose: DoseDetail; now: Now }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { takeDose } = useDoseActions();
  const [clockTime, dayPeriod] = formatter.formatTime(getTimePart(dose.scheduledAt)).split(' ');
  const doseLabel = formatDoseLabel(dose, formatter);
  const amountText = formatDoseAmount(dose, formatter);
  const status = describeStatus(dose, formatter, now);

  return (
    <View style={styles.row}>
      <Touchable
        label={`${doseLabel}, ${amountText}, ${status.title}`}
        style={[rowStyles.row, styles.summary]}
        onPress={() => router.navigate(`/dose/${dose.id}`)}
      >
        <View style={styles.time}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {clockTime}
          </Text>
          {dayPeriod !== undefined && <Text variant="caption">{dayPeriod}</Text>}
        </View>
        <View style={rowStyles.body}>
          <Text variant="bodyStrong">{dose.itemName}</Text>
          <Text variant="secondary" color="textSecondary">
            {amountText}
            {(isRecorded(dose) || isDueSoon(dose, now)) && (
              <>
                {' · '}
                <Text variant="secondary" color={status.tone}>
                  {status.title}
                </Text>
              </>
            )}
          </Text>
          <DoseNotes dose={dose} today={now.date} />
        </View>
      </Touchable>
      {canUndoDose(dose, now) && <UndoButton dose={dose} />}
      <DoseCheck state={dose.state} />
      {dose.state === 'pending' && (
        <Touchable
          label={`Mark taken: ${doseLabel}`}
          style={styles.takeButton}
          onPress={() => takeDose(dose)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: { flex: 1, paddingRight: spacing.xs },
  time: { minWidth: TIME_COLUMN_WIDTH },
  takeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
