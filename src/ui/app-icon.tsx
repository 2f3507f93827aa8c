import type { ReactElement } from 'react';
import { Circle, Rect, Svg } from 'react-native-svg';

import { lightColors } from './tokens';

const ICON_SIZE = 84;
const RING_COLOR = '#C5C8FA';
const DAY_COLOR = '#D9DBF8';

/** The home-screen icon, which is the same in both themes. */
export function AppIcon(): ReactElement {
  return (
    <Svg aria-hidden width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={lightColors.accent} />
      <Rect x={20} y={24} width={60} height={56} rx={11} fill={lightColors.surface} />
      <Rect x={33} y={17} width={6} height={15} rx={3} fill={RING_COLOR} />
      <Rect x={61} y={17} width={6} height={15} rx={3} fill={RING_COLOR} />
      <Circle cx={35} cy={48} r={4.3} fill={DAY_COLOR} />
      <Circle cx={50} cy={48} r={4.3} fill={DAY_COLOR} />
      <Circle cx={65} cy={48} r={4.3} fill={DAY_COLOR} />
      <Circle cx={35} cy={63} r={4.3} fill={DAY_COLOR} />
      <Circle cx={50} cy={63} r={4.3} fill={lightColors.accent} />
      <Circle cx={65} cy={63} r={4.3} fill={DAY_COLOR} />
    </Svg>
  );
}
