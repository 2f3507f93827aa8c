import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getTimePart, type LocalDate } from '@/domain/dates';
import { getDoseDate, isDueSoon, isRecorded, type DoseWithVial } from '@/domain/dose';
import { canUndoDose } from '@/domain/dose-actions';
import { isJsonEqual } from '@/domain/equality';
import type { Now } from '@/domain/time';
import { AddSiteButton } from '@/features/sites/add-site-button';
import { ConversionText } from '@/features/vials/conversion-text';
import { describeConversion } from '@/features/vials/dose-vial-text';
import { useFormatter } from '@/state/formatter-context';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';
import { rowStyles } from '@/ui/row-styles';
import { StableHeightView } from '@/ui/stable-height-view';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DoseCheck } from './dose-check';
import { DoseNotes } from './dose-notes';
import { describeStatus, formatDoseAmount, formatDoseLabel, preventTimeBreak } from './dose-text';
import { formatSummaryLabel } from './summary-label';
import { UndoButton } from './undo-button';
import { useDoseActions } from './use-dose-actions';
import { useInlineSiteButton } from './use-inline-site-button';
import { useStatusSeparator } from './use-status-separator';

const TIME_COLUMN_WIDTH = 46;
const SITE_BUTTON_WIDTH = 56;

/**
 * A dose on one line, with a check that marks it taken. The controls align to the top, so they keep
 * their position when a note appears or disappears.
 */
export const DoseRow = memo(function DoseRow({
  dose,
  listDate,
  now,
}: {
  dose: DoseWithVial;
  /** The date that the row is listed under. A dose of another date names its own. */
  listDate: LocalDate;
  now: Now;
}): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { takeDose } = useDoseActions();
  const [clockTime, dayPeriod] = formatter.formatTime(getTimePart(dose.scheduledAt)).split(' ');
  const plannedDate = getDoseDate(dose);
  const plannedDateText = `Planned for ${formatter.formatInlineDate(plannedDate, now.date)}`;
  const isOnListDate = plannedDate === listDate;
  const labelSuffix = isOnListDate && listDate === now.date ? '' : `, ${plannedDateText}`;
  const doseLabel = formatDoseLabel(dose, formatter) + labelSuffix;
  const amountText = formatDoseAmount(dose, formatter);
  const status = describeStatus(dose, formatter, now);
  const statusSeparator = useStatusSeparator(dose);
  const conversion = describeConversion(dose, formatter);
  const canUndo = canUndoDose(dose, now);
  const isSiteInline = useInlineSiteButton(dose.itemName);
  const offersSite = dose.state === 'taken' && dose.site === null;
  const isSiteBesideCheck = offersSite && isSiteInline && !canUndo;

  return (
    <StableHeightView style={styles.row}>
      <View style={[styles.content, isSiteBesideCheck && styles.contentBesideCheck]}>
        <Touchable
          label={formatSummaryLabel(dose, formatter, now) + labelSuffix}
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
            <Text variant="bodyStrong" style={offersSite && isSiteInline && styles.nameBesideSite}>
              {dose.itemName}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {amountText}
              {conversion && (
                <>
                  {' · '}
                  <ConversionText {...conversion} />
                </>
              )}
              {(isRecorded(dose) || isDueSoon(dose, now)) && (
                <>
                  {statusSeparator}
                  <Text variant="secondary" color={status.tone}>
                    {isRecorded(dose)
                      ? preventTimeBreak(status.title)
                      : preventLineBreaks(status.title)}
                  </Text>
                </>
              )}
            </Text>
            {!isOnListDate && (
              <Text variant="secondary" color="textSecondary">
                {plannedDateText}
              </Text>
            )}
            <DoseNotes dose={dose} now={now} />
          </View>
        </Touchable>
        {offersSite && (
          <AddSiteButton
            doseId={dose.id}
            doseLabel={doseLabel}
            style={isSiteInline ? styles.siteBesideName : styles.siteBelowText}
          />
        )}
      </View>
      <View style={styles.controls}>
        {canUndo && (
          <UndoButton doseId={dose.id} doseLabel={doseLabel} removesRow={!isOnListDate} />
        )}
        <DoseCheck state={dose.state} />
        {dose.state === 'pending' && (
          <Touchable
            label={`Mark taken: ${doseLabel}`}
            style={styles.takeButton}
            onPress={() => takeDose(dose)}
          />
        )}
      </View>
    </StableHeightView>
  );
}, isJsonEqual);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: spacing.md },
  content: { flex: 1 },
  contentBesideCheck: { marginRight: spacing.md },
  summary: { alignItems: 'flex-start', paddingRight: spacing.xs },
  time: { minWidth: TIME_COLUMN_WIDTH, paddingVertical: spacing.xxs },
  nameBesideSite: { marginRight: SITE_BUTTON_WIDTH },
  siteBesideName: { position: 'absolute', top: -spacing.xxs, right: 0 },
  siteBelowText: {
    marginTop: -spacing.lg,
    marginLeft: spacing.lg + TIME_COLUMN_WIDTH + spacing.md,
  },
  controls: { flexDirection: 'row', paddingVertical: spacing.sm },
  takeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
