import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useColors } from './theme';
import { sizes, type ColorName } from './tokens';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = sizes.icon,
  strokeWidth,
}: IconProps): ReactElement {
  const colors = useColors();
  return <Source aria-hidden color={colors[color]} size={size} strokeWidth={strokeWidth} />;
});
