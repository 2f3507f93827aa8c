import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTimePart } from '@/domain/dates';
import { isDueSoon, type DoseWithVial } from '@/domain/dose';
import { canUndoDose } from '@/domain/dose-actions';
import { isJsonEqual } from '@/domain/equality';
import type { Now } from '@/domain/time';
import { AddSiteButton } from '@/features/sites/add-site-button';
import { ConversionText } from '@/features/vials/conversion-text';
import { describeConversion } from '@/features/vials/dose-vial-text';
import { useFormatter } from '@/state/formatter-context';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { StableHeightView } from '@/ui/stable-height-view';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DoseActionButtons } from './dose-action-buttons';
import { DoseCheck } from './dose-check';
import { DoseNotes } from './dose-notes';
import { describeStatus, formatDoseAmount, formatDoseLabel, preventTimeBreak } from './dose-text';
import { formatSummaryLabel } from './summary-label';
import { UndoButton } from './undo-button';
import { useInlineSiteButton } from './use-inline-site-button';
import { useStatusSeparator } from './use-status-separator';

/** A dose with all its actions. Undo and Site lie clear of Mark taken, so a double tap reaches neither. */
export const DoseCard = memo(function DoseCard({
  dose,
  now,
}: {
  dose: DoseWithVial;
  now: Now;
}): ReactElement {
  const formatter = useFormatter();
  const isPending = dose.state === 'pending';
  const offersSite = dose.state === 'taken' && dose.site === null;
  const canUndo = canUndoDose(dose, now);
  const isSiteInline = useInlineSiteButton(dose.itemName);
  const doseLabel = formatDoseLabel(dose, formatter);
  const amountText = formatDoseAmount(dose, formatter);
  const timeText = formatter.formatTime(getTimePart(dose.scheduledAt));
  const planText = dose.state === 'taken' ? amountText : `${amountText} · ${timeText}`;
  const status = describeStatus(dose, formatter, now);
  const statusSeparator = useStatusSeparator(dose);
  const conversion = describeConversion(dose, formatter);

  return (
    <StableHeightView>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Touchable
            label={formatSummaryLabel(dose, formatter, now)}
            style={styles.summary}
            onPress={() => router.navigate(`/dose/${dose.id}`)}
          >
            <View style={styles.texts}>
              <Text variant="bodyStrong">{dose.itemName}</Text>
              <Text variant="secondary" color="textSecondary">
                {isPending ? planText : planText + statusSeparator}
                {!isPending && (
                  <Text variant="secondary" color={status.tone}>
                    {preventTimeBreak(status.title)}
                  </Text>
                )}
              </Text>
              {conversion && (
                <Text variant="secondary" color="textSecondary">
                  <ConversionText {...conversion} />
                  {conversion.volumeText !== null && ` · ${conversion.volumeText}`}
                </Text>
              )}
              <DoseNotes dose={dose} now={now} />
            </View>
            {isPending && <Badge {...status} />}
            {isPending && (
              <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />
            )}
          </Touchable>
          {offersSite && isSiteInline && (
            <AddSiteButton
              doseId={dose.id}
              doseLabel={doseLabel}
              style={!canUndo && styles.siteBesideCheck}
            />
          )}
          {canUndo && <UndoButton doseId={dose.id} doseLabel={doseLabel} />}
          <DoseCheck state={dose.state} />
        </View>
        {offersSite && !isSiteInline && (
          <AddSiteButton doseId={dose.id} doseLabel={doseLabel} style={styles.siteBelowHeader} />
        )}
        {isPending && (
          <DoseActionButtons
            dose={dose}
            isPrimary={isDueSoon(dose, now)}
            onOpenRoute={router.navigate}
          />
        )}
      </Card>
    </StableHeightView>
  );
}, isJsonEqual);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  siteBesideCheck: { marginRight: spacing.md },
  siteBelowHeader: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
