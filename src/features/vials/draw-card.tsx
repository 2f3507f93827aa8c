import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '@/domain/amount';
import { roundQuantity } from '@/domain/rounding';
import type { SyringeCapacity } from '@/domain/vial';
import { MARK_INTERVALS, readSyringe } from '@/domain/vial-conversion';
import { calculateDraw, type UsedMixture } from '@/domain/vial-supply';
import { useFormatter } from '@/state/formatter-context';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE, spacing, typography } from '@/ui/tokens';

import {
  describeSyringeLimit,
  explainFailure,
  listArithmeticLines,
  listPortions,
  type Draw,
} from './draw-text';
import { Syringe } from './syringe';
import { formatQuantity, formatResult, getSyringeUnitText } from './vial-text';

/** The smaller words before or after the figure, nested in its text. */
function FigureAffix({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="title"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.affix}
    >
      {text}
    </Text>
  );
}

function DrawFigure({ draw, dateText }: { draw: Draw; dateText?: string }): ReactElement {
  const { dose, volumeMl, syringeCapacity } = draw;
  const formatter = useFormatter();
  const { syringeUnits } = readSyringe(volumeMl, syringeCapacity);
  const isPlannedInUnits = dose.unit === 'units';
  const { value, isRounded } = isPlannedInUnits
    ? { value: dose.amount, isRounded: false }
    : roundQuantity({ amount: syringeUnits, unit: 'units' });

  return (
    <View>
      <View style={[styles.line, styles.captions]}>
        <Text variant="caption" color="textSecondary">
          Your planned {isPlannedInUnits ? 'dose' : formatQuantity(dose, formatter)} is
        </Text>
        <Text variant="caption" color="textSecondary">
          {dateText}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="hero" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {isRounded && <FigureAffix text="about " />}
          {formatter.formatNumber(value)}
          <FigureAffix text={` ${getSyringeUnitText(value, dose.unit)}`} />
        </Text>
        <Text color="textSecondary">
          {formatResult({ amount: volumeMl, unit: 'mL' }, formatter)}
        </Text>
      </View>
    </View>
  );
}

function SyringeScale({ draw }: { draw: Draw }): ReactElement {
  const { volumeMl, syringeCapacity } = draw;
  const formatter = useFormatter();
  const { syringeUnits, position, lowerMark, upperMark } = readSyringe(volumeMl, syringeCapacity);
  const limitText = describeSyringeLimit(volumeMl, syringeCapacity);
  const unitsText = formatResult({ amount: syringeUnits, unit: 'units' }, formatter);

  // A picture of a volume that the syringe cannot measure would show another volume.
  if (limitText !== null) {
    return <Banner icon={TriangleAlert} tone="warning" message={limitText} />;
  }
  return (
    <View style={styles.lines}>
      <Syringe
        label={`A ${syringeCapacity}-unit syringe drawn to ${unitsText}`}
        capacity={syringeCapacity}
        syringeUnits={syringeUnits}
      />
      {position === 'betweenMarks' && (
        <Text variant="secondaryStrong" align="center">
          Between the marks for {lowerMark} and {upperMark}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        U-100 syringe, {formatter.formatAmount(MARK_INTERVALS[syringeCapacity], 'units')} per mark
      </Text>
    </View>
  );
}

/** A result that does not fit beside its expression moves to the next line as a whole. */
function ArithmeticLine({ line }: { line: string }): ReactElement {
  const [expression, result] = line.split(' = ');

  return (
    <View accessible role="group" aria-label={line} style={styles.equation}>
      <Text variant="secondary" color="textSecondary">
        {expression}
      </Text>
      <Text variant="secondary" color="textSecondary">
        = {result}
      </Text>
    </View>
  );
}

function Portions({ draw }: { draw: Draw }): ReactElement | null {
  const portions = listPortions(draw, useFormatter());

  if (draw.mixture.ingredients.length === 1 || portions.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <View style={styles.lines}>
        <Text variant="caption" color="textSecondary">
          In this dose
        </Text>
        {portions.map(({ name, amountText }, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${name}, ${amountText}`}
            style={styles.line}
          >
            <Text variant="secondary" style={styles.name}>
              {name}
            </Text>
            <Text variant="secondaryStrong">{amountText}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

export interface DrawSource extends UsedMixture {
  syringeCapacity: SyringeCapacity;
}

interface DrawCardProps {
  vial: DrawSource;
  dose: Quantity;
  /** When `dose` is planned. */
  dateText?: string;
}

/** Converts `dose` into a syringe mark with its arithmetic, or says why `vial` gives none. */
export function DrawCard({ vial, dose, dateText }: DrawCardProps): ReactElement {
  const formatter = useFormatter();
  const result = calculateDraw(vial, dose);

  if (result.status !== 'available') {
    const message = explainFailure({ status: result.status, mixture: vial, dose }, formatter);
    return <Banner icon={TriangleAlert} tone="warning" message={message} />;
  }
  const draw = {
    mixture: vial,
    syringeCapacity: vial.syringeCapacity,
    dose,
    volumeMl: result.volumeMl,
  };
  return (
    <Card>
      <DrawFigure draw={draw} dateText={dateText} />
      <SyringeScale draw={draw} />
      <Divider />
      <View style={styles.lines}>
        {listArithmeticLines(draw, formatter).map((line) => (
          <ArithmeticLine key={line} line={line} />
        ))}
      </View>
      <Portions draw={draw} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // A date that does not fit goes above, so that the sentence leads into its number.
  captions: { flexWrap: 'wrap-reverse' },
  lines: { gap: spacing.xs },
  equation: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  name: { flex: 1 },
  // On a phone, the line height of a nested text applies to its whole line.
  affix: { lineHeight: typography.hero.lineHeight },
});
