import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

import type { Formatter } from '@/domain/formatter';
import type { Rating } from '@/domain/rating';
import type { IconSource } from '@/ui/icon';
import { NO_BREAK_SPACE } from '@/ui/no-break-space';

export const MOOD_TITLES: Record<Rating, string> = {
  1: 'Awful',
  2: 'Bad',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const MOOD_ICONS: Record<Rating, IconSource> = {
  1: FaceAngry,
  2: FaceSlightlyFrowning,
  3: FaceNeutral,
  4: FaceSlightlySmiling,
  5: FaceGrinning,
};

export const SLEEP_QUALITY_TITLES: Record<Rating, string> = {
  1: 'Very poor',
  2: 'Poor',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export function formatHours(hours: number, formatter: Formatter): string {
  return `${formatter.formatNumber(hours)}${NO_BREAK_SPACE}h`;
}
