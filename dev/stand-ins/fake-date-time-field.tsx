import type { ReactElement } from 'react';
import { Text, TextInput, View } from 'react-native';

import type { DateTimeFieldProps } from '@/services/date-time-field-props';

/** A screen test sets it with `fireEvent.changeText(screen.getByLabelText(label), '20:00')`. */
export function FakeDateTimeField(props: DateTimeFieldProps): ReactElement {
  return (
    <View>
      <Text>{props.displayText}</Text>
      <TextInput aria-label={props.label} value={props.value} onChangeText={props.onChange} />
    </View>
  );
}
