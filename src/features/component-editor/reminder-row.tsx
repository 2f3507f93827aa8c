import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SwitchRow } from '@/ui/switch-row';

import type { ComponentFormControl } from './component-form';

export const ReminderRow = memo(function ReminderRow({
  control,
}: {
  control: ComponentFormControl;
}): ReactElement {
  const { value, onChange } = useController({ control, name: 'reminderOn' }).field;
  return <SwitchRow title="Remind me" value={value} onChange={onChange} />;
});
