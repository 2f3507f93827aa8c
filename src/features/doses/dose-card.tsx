import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTimePart } from '@/domain/dates';
import type { DoseDetail } from '@/domain/dose';
import { canUndoDose } from '@/domain/dose-actions';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DoseActionButtons } from './dose-action-buttons';
import { DoseCheck } from './dose-check';
import { DoseNotes } from './dose-notes';
import { describeStatus, formatDoseAmount, formatDoseLabel, isDueSoon } from './dose-text';
import { UndoButton } from './undo-button';

/** A dose with all its actions. Undo sits above them, so a double tap cannot reach it. */
export function DoseCard({ dose, now }: { dose: DoseDetail; now: Now }): ReactElement {
  const formatter = useFormatter();
  const isPending = dose.state === 'pending';
  const amountText = formatDoseAmount(dose, formatter);
  const timeText = formatter.formatTime(getTimePart(dose.scheduledAt));
  const planText = dose.state === 'taken' ? amountText : `${amountText} · ${timeText}`;
  const status = describeStatus(dose, formatter, now);

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          label={`${formatDoseLabel(dose, formatter)}, ${amountText}, ${status.title}`}
          style={styles.summary}
          onPress={() => router.navigate(`/dose/${dose.id}`)}
        >
          <View style={styles.texts}>
            <Text variant="bodyStrong">{dose.itemName}</Text>
            <Text variant="secondary" color="textSecondary">
              {isPending ? planText : `${planText} · `}
              {!isPending && (
                <Text variant="secondary" color={status.tone}>
                  {status.title}
                </Text>
              )}
            </Text>
            <DoseNotes dose={dose} today={now.date} />
          </View>
          {isPending && <Badge {...status} />}
          {isPending && <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />}
        </Touchable>
        {canUndoDose(dose, now) && <UndoButton dose={dose} />}
        <DoseCheck state={dose.state} />
      </View>
      {isPending && (
        <DoseActionButtons
          dose={dose}
          isPrimary={isDueSoon(dose, now)}
          onReschedule={() => router.navigate(`/reschedule/${dose.id}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
});
