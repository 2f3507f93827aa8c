import type { ReactElement } from 'react';

import type { DateTimeFieldProps } from '@/services/date-time-field-props';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';

type DateFieldProps = Omit<DateTimeFieldProps, 'mode' | 'displayText'>;
type TimeFieldProps = Pick<DateTimeFieldProps, 'label' | 'value' | 'onChange'>;

export function DateField(props: DateFieldProps): ReactElement {
  const { DateTimeField } = useServices();
  const displayText = useFormatter().formatUnambiguousDate(props.value, useToday());
  return <DateTimeField mode="date" displayText={displayText} {...props} />;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  const { DateTimeField } = useServices();
  const displayText = useFormatter().formatTime(props.value);
  return <DateTimeField mode="time" displayText={displayText} {...props} />;
}
