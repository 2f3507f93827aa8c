import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { SyringeCapacity } from '@/domain/vial';
import { MARK_INTERVALS } from '@/domain/vial-conversion';
import { useColors } from '@/ui/theme';
import { fontFamilies, spacing, typography } from '@/ui/tokens';
import { useLayoutWidth } from '@/ui/use-layout-width';

const LABEL_INTERVALS: Record<SyringeCapacity, number> = { 30: 5, 50: 10, 100: 20 };
const MARKS_PER_LONG_MARK = 5;

const HEIGHT = 72;
const AXIS_Y = 26;
const BARREL_HEIGHT = 36;
const BARREL_Y = AXIS_Y - BARREL_HEIGHT / 2;
const LABEL_Y = 68;
/** The needle and its hub. */
const SCALE_START_X = 40;
/** The end of the barrel and the plunger's handle. */
const SCALE_END_INSET = 48;
const STOPPER_WIDTH = 9;

interface PartProps {
  x: number;
  width: number;
  height: number;
  fill: string;
  rx?: number;
  fillOpacity?: number;
}

/** A rectangle that is centred on the syringe's axis. */
function Part({ height, ...rectProps }: PartProps): ReactElement {
  return <Rect y={AXIS_Y - height / 2} height={height} rx={2} {...rectProps} />;
}

function listMultiples(interval: number, maximum: number): number[] {
  return Array.from({ length: maximum / interval + 1 }, (_, index) => index * interval);
}

interface SyringeProps {
  /** The accessibility label. */
  label: string;
  capacity: SyringeCapacity;
  /** At most `capacity`. */
  syringeUnits: number;
}

/** A U-100 syringe that is drawn up to `syringeUnits`. */
export function Syringe({ label, capacity, syringeUnits }: SyringeProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth(2 * spacing.lg);
  const scaleWidth = width - SCALE_START_X - SCALE_END_INSET;

  function getX(units: number): number {
    return SCALE_START_X + (units / capacity) * scaleWidth;
  }

  const levelX = getX(syringeUnits);
  const flangeX = getX(capacity) + 2 * STOPPER_WIDTH;
  const marksPath = listMultiples(MARK_INTERVALS[capacity], capacity)
    .map(
      (units, index) => `M${getX(units)} ${BARREL_Y}v${index % MARKS_PER_LONG_MARK === 0 ? 16 : 8}`,
    )
    .join('');

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        <Part x={0} width={30} height={2} rx={1} fill={colors.neutral} />
        <Part x={26} width={16} height={16} fill={colors.border} />
        <Part
          x={SCALE_START_X}
          width={flangeX - SCALE_START_X + 2}
          height={BARREL_HEIGHT}
          fill={colors.surfaceMuted}
        />
        <Part
          x={SCALE_START_X}
          width={levelX - SCALE_START_X}
          height={BARREL_HEIGHT}
          rx={0}
          fill={colors.accent}
          fillOpacity={0.4}
        />
        <Part
          x={levelX}
          width={width - levelX - 2}
          height={6}
          fill={colors.neutral}
          fillOpacity={0.4}
        />
        <Part x={flangeX} width={5} height={2 * AXIS_Y} fill={colors.border} />
        <Part x={width - 6} width={6} height={28} rx={3} fill={colors.neutral} />
        <Path d={marksPath} stroke={colors.textSecondary} strokeWidth={1} />
        <Part x={levelX} width={STOPPER_WIDTH} height={BARREL_HEIGHT} fill={colors.text} />
        <Line
          x1={levelX}
          x2={levelX}
          y1={0}
          y2={2 * AXIS_Y}
          stroke={colors.accent}
          strokeWidth={2}
        />
        {listMultiples(LABEL_INTERVALS[capacity], capacity).map((units) => (
          <SvgText
            key={units}
            x={getX(units)}
            y={LABEL_Y}
            textAnchor="middle"
            fontSize={typography.caption.fontSize}
            fontFamily={units === syringeUnits ? fontFamilies.bold : fontFamilies.medium}
            fill={units === syringeUnits ? colors.accent : colors.textSecondary}
          >
            {String(units)}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
