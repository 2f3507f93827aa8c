import { memo, type ReactElement } from 'react';

import { UNITS, type Unit } from '@/domain/amount';
import { SegmentedControl } from '@/ui/segmented-control';

// "units" alone could be read as IU.
const UNIT_OPTIONS = UNITS.map((unit) => ({
  value: unit,
  title: unit === 'units' ? 'syringe units' : unit,
}));

interface UnitControlProps {
  label: string;
  value: Unit;
  disabled?: boolean;
  onChange: (unit: Unit) => void;
}

export const UnitControl = memo(function UnitControl(props: UnitControlProps): ReactElement {
  return <SegmentedControl options={UNIT_OPTIONS} {...props} />;
});
