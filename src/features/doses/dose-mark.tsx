import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { DoseStatus } from '@/domain/dose';
import { useColors } from '@/ui/theme';

import { STATUS_TONES } from './dose-status-style';

const RING_WIDTH = 1.5;

function getShapeStyle(status: DoseStatus, size: number, color: string): ViewStyle {
  switch (status) {
    case 'taken':
      return { width: size, height: size, borderRadius: size, backgroundColor: color };
    case 'planned':
      return {
        width: size,
        height: size,
        borderRadius: size,
        borderWidth: RING_WIDTH,
        borderColor: color,
      };
    case 'missed':
      return {
        width: size,
        height: size,
        backgroundColor: color,
        transform: [{ rotate: '45deg' }, { scale: 0.85 }],
      };
    case 'skipped':
      return {
        width: size,
        height: size / 3,
        marginVertical: size / 3,
        borderRadius: size,
        backgroundColor: color,
      };
    case 'rescheduled':
      return {
        borderLeftWidth: size,
        borderTopWidth: size / 2,
        borderBottomWidth: size / 2,
        borderColor: 'transparent',
        borderLeftColor: color,
      };
  }
}

/** A status as a shape and a colour: disc, ring, diamond, dash or triangle. */
export const DoseMark = memo(function DoseMark({
  status,
  size,
}: {
  status: DoseStatus;
  size: number;
}): ReactElement {
  const colors = useColors();
  return <View style={getShapeStyle(status, size, colors[STATUS_TONES[status]])} />;
});
