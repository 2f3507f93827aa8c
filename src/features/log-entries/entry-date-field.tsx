import type { ReactElement } from 'react';

import { getLaterDate, type LocalDate } from '@/domain/dates';
import { DateField } from '@/features/forms/date-time-fields';
import { useToday } from '@/state/use-now';

interface EntryDateFieldProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Offers no future date, except the entry's own, which can be tomorrow after travelling west. */
export function EntryDateField({ value, onChange }: EntryDateFieldProps): ReactElement {
  const maximumDate = getLaterDate(useToday(), value);
  return <DateField label="Date" value={value} maximumDate={maximumDate} onChange={onChange} />;
}
