import * as Burnt from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import { createToastAdapter } from './toast-adapter';

jest.mock('burnt', () => ({ alert: jest.fn(), toast: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

it('puts the whole message in the title, which is all that Android shows', () => {
  createToastAdapter().showSuccess('Dose marked taken');

  expect(Burnt.toast).toHaveBeenCalledWith({
    title: 'Dose marked taken',
    preset: 'done',
    duration: 2,
  });
});

it('shows an error as an alert, whose title wraps on iOS', () => {
  createToastAdapter().showError('The start is fixed once a dose is logged');

  expect(Burnt.alert).toHaveBeenCalledWith({
    title: 'The start is fixed once a dose is logged',
    preset: 'error',
    duration: 4,
  });
});

it('announces a message to VoiceOver', () => {
  createToastAdapter().showError('Not saved. Try again.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved. Try again.');
});

it('leaves the announcement to the system on Android', () => {
  Platform.OS = 'android';

  createToastAdapter().showSuccess('Dose marked taken');

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
