import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ServicesContext } from '@/services/services-context';

import { NativeDateTimeField } from './native-date-time-field';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderField(props) {
  const onChange = jest.fn();
  render(
    <ServicesContext value={{ locale: { getLocale: () => ({ uses24HourClock: true }) } }}>
      <NativeDateTimeField label="Start" displayText="Today" onChange={onChange} {...props} />
    </ServicesContext>,
  );
  return onChange;
}

beforeEach(() => {
  Platform.OS = 'ios';
});

it('gives the picker the wall-clock value in UTC', () => {
  renderField({ mode: 'time', value: '02:30' });

  expect(screen.getByLabelText('Start').props).toMatchObject({
    value: new Date('2000-01-01T02:30Z'),
    timeZoneName: 'UTC',
  });
});

it.each([
  ['date', '2027-01-08', '2027-03-14'],
  ['time', '08:00', '23:30'],
])('reports the selected %s', (mode, value, expectedValue) => {
  const onChange = renderField({ mode, value });

  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, new Date('2027-03-14T23:30Z'));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('allows the whole day when the minimum and maximum dates are equal', () => {
  const date = '2027-01-08';

  renderField({ mode: 'date', value: date, minimumDate: date, maximumDate: date });

  expect(screen.getByLabelText('Start').props).toMatchObject({
    minimumDate: new Date('2027-01-08T00:00Z'),
    maximumDate: new Date('2027-01-08T23:59Z'),
  });
});

it.each([
  ['minimumDate', '2027-01-10', '2027-01-08T00:00Z'],
  ['maximumDate', '2027-01-06', '2027-01-08T23:59Z'],
])('extends %s to include the value', (propName, limit, expectedLimit) => {
  renderField({ mode: 'date', value: '2027-01-08', [propName]: limit });

  expect(screen.getByLabelText('Start')).toHaveProp(propName, new Date(expectedLimit));
});

it("opens a dialog with the phone's hour format on Android", () => {
  Platform.OS = 'android';
  renderField({ mode: 'time', value: '20:00' });

  fireEvent.press(screen.getByRole('button', { name: /Start/ }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'time', timeZoneName: 'UTC', is24Hour: true }),
  );
});
