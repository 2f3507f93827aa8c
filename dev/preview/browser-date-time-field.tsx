import type { ChangeEvent, ReactElement } from 'react';

import type { DateTimeFieldProps } from '@/services/date-time-field-props';
import { Text } from '@/ui/text';

// Without a maximum, Chromium accepts six-digit years.
const LATEST_DATE = '9999-12-31';

/** A value pill under a transparent input, which opens the browser's picker. */
export function BrowserDateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, label, value, displayText, onChange, minimumDate, maximumDate } = props;
  const range = mode === 'date' ? { min: minimumDate, max: maximumDate ?? LATEST_DATE } : {};

  // A phone's picker cannot produce an empty or out-of-range value.
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <div className="date-time-field">
      <Text variant="bodyStrong" align="center">
        {displayText}
      </Text>
      <input
        {...range}
        required
        type={mode}
        aria-label={label}
        value={value}
        onChange={handleChange}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
      />
    </div>
  );
}
