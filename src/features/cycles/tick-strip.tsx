import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { DoseStatus } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { STATUS_TONES } from '@/features/doses/dose-status-style';
import { useColors } from '@/ui/theme';

import { getDaysPerBucket, type StripTick } from './strip-ticks';

const TICK_HEIGHT = 8;
const TICK_WIDTH_RATIO = 0.76;
/** A narrower tick is an upright stroke, and too thin to be drawn as a ring. */
const MIN_ROUND_TICK_WIDTH = 5.5;
const RING_WIDTH = 1.25;
const PLANNED_STROKE_OPACITY = 0.7;

/** Returns the shape of `DoseMark` as relative path commands that start at its centre. */
function getShapePath(status: DoseStatus, width: number, height: number): string {
  const halfWidth = width / 2;
  const halfHeight = height / 2;
  switch (status) {
    case 'taken':
    case 'planned': {
      const arc = `a${halfWidth} ${halfWidth} 0 0 1`;
      return `m${-halfWidth} ${halfWidth - halfHeight} ${arc} ${width} 0 v${height - width} ${arc} ${-width} 0z`;
    }
    case 'missed':
      return `m0 ${-halfHeight - 1} l${halfWidth + 1} ${halfHeight + 1} l${-halfWidth - 1} ${halfHeight + 1} l${-halfWidth - 1} ${-halfHeight - 1}z`;
    case 'skipped':
      return `m${-halfWidth} -1 h${width} v2 h${-width}z`;
    case 'rescheduled':
      return `m${-halfWidth} ${-halfHeight} l${width + 1} ${halfHeight} l${-width - 1} ${halfHeight}z`;
  }
}

interface TickStripProps {
  ticks: StripTick[];
  /** The number of days that `width` spans. */
  dayCount: number;
  width: number;
  height: number;
}

/** Draws a component's whole cycle with one path for each status, instead of a view for each dose. */
export function TickStrip({ ticks, dayCount, width, height }: TickStripProps): ReactElement {
  const colors = useColors();
  const dayWidth = width / dayCount;
  const bucketWidth = getDaysPerBucket(dayCount) * dayWidth;
  const tickWidth = Math.min(TICK_HEIGHT, bucketWidth * TICK_WIDTH_RATIO);
  const isRound = tickWidth >= MIN_ROUND_TICK_WIDTH;
  const tickHeight = isRound ? tickWidth : TICK_HEIGHT;

  function getCenterX({ centerDayIndex }: StripTick): number {
    const centerX = (centerDayIndex + 0.5) * dayWidth;
    return Math.min(Math.max(centerX, tickWidth / 2), width - tickWidth / 2);
  }

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {[...groupByKey(ticks, (tick) => tick.status)].map(([status, statusTicks]) => {
          const color = colors[STATUS_TONES[status]];
          const isRing = status === 'planned' && isRound;
          const strokeWidth = isRing ? RING_WIDTH : 0;
          const shape = getShapePath(status, tickWidth - strokeWidth, tickHeight - strokeWidth);
          const shapes = statusTicks.map((tick) => `M${getCenterX(tick)} ${height / 2} ${shape}`);
          return (
            <Path
              key={status}
              d={shapes.join(' ')}
              fill={isRing ? 'none' : color}
              fillOpacity={status === 'planned' ? PLANNED_STROKE_OPACITY : 1}
              stroke={color}
              strokeWidth={strokeWidth}
            />
          );
        })}
      </Svg>
    </View>
  );
}
