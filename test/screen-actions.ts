import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestApp } from './create-test-app';

/** Long enough for a frame and a zero timeout, which a long write waits for. */
const FLUSH_MS = 50;

type Name = string | RegExp;

/** Runs promises first, because they can start the timers. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_MS));
}

async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} });
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: Name) {
  return pressControl('checkbox', name);
}

/** Delivers both taps before the screen renders again. */
export async function doublePressButton(name: Name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

export async function setSwitch(name: Name, value: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await flushUpdates();
}

/** Types into a text field, or sets a date or time picker. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function moveClock({ services }: TestApp, dateTime: string) {
  act(() => services.clock.setDateTime(dateTime));
  await flushUpdates();
}
