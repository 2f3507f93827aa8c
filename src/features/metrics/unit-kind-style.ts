import Hash from 'lucide-react-native/icons/hash';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';

import type { UnitKind } from '@/domain/metric';
import type { IconSource } from '@/ui/icon';

export const UNIT_KIND_ICONS: Record<UnitKind, IconSource> = {
  mass: Weight,
  length: Ruler,
  percent: Percent,
  none: Hash,
};

export const UNIT_KIND_TITLES: Record<UnitKind, string> = {
  mass: 'Weight (kg or lb)',
  length: 'Length (cm or in)',
  percent: 'Percentage',
  none: 'Plain number',
};
