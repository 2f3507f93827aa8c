import { screen } from '@testing-library/react-native';

import { findSideEffect, saveSideEffect } from '@/db/side-effects';
import type { SideEffect } from '@/domain/side-effect';

import { buildSideEffect } from '../../../test/build-log-entries';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/screen-actions';

async function startWithSideEffect(overrides: Partial<SideEffect> = {}) {
  const app = await createOnboardedApp();
  app.commitWrite(saveSideEffect, buildSideEffect(overrides));
  await renderApp(app, '/log');
  await openTab('Side effects');
  return app;
}

async function describeNausea() {
  await fillField('Name', 'Nausea');
  await selectOption('Severity: Strong');
}

describe('an ongoing side effect', () => {
  it('ends with one tap', async () => {
    await startWithSideEffect();

    await pressButton('It has stopped: Headache');

    expect(screen.getByText('Mild · 3 days')).toBeOnTheScreen();
  });

  it('is ongoing again after Undo', async () => {
    await startWithSideEffect();
    await pressButton('It has stopped: Headache');

    await pressButton('Undo: Headache');

    expect(screen.getByText('Mild · since Tue, Jan 5')).toBeOnTheScreen();
  });

  it('moves to the history once it has ended and the screen was left', async () => {
    await startWithSideEffect();
    await pressButton('It has stopped: Headache');

    await openTab('Calendar');
    await openTab('Log');

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('offers a name that was used before', async () => {
    await startWithSideEffect();
    await pressButton('Add: Side effect');

    await pressButton('Headache');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Headache');
  });

  it('requires a name and a severity', async () => {
    await startApp({ path: '/side-effect' });

    await pressButton('Save');

    const errors = screen.getAllByRole('alert').map((alert) => alert.props.children);
    expect(errors).toEqual(['Enter a name', 'Choose how strong it is']);
  });

  it.each([
    ['2027-01-08', 'Nausea, Strong · since today'],
    ['2027-01-04', 'Nausea, Strong'],
  ])('saves one that is added to %s as "%s"', async (date, expectedName) => {
    await startApp({ path: `/day/${date}` });
    await pressButton('Side effect');

    await describeNausea();
    await pressButton('Save');

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('adds up the parts of a duration', async () => {
    await startWithSideEffect({ durationMinutes: 30 });
    await pressButton(/^Headache/);

    await fillField('Hours', '2');
    await pressButton('Save');

    expect(screen.getByText('Mild · 2 h 30 min')).toBeOnTheScreen();
  });

  it('computes the duration of an ongoing one that is switched to ended', async () => {
    await startWithSideEffect();
    await pressButton(/^Headache/);

    await setSwitch('Still going on', false);
    await pressButton('Save');

    expect(screen.getByText('Mild · 3 days')).toBeOnTheScreen();
  });

  it('drops the duration of one that is switched to ongoing', async () => {
    const { database } = await startWithSideEffect({ durationMinutes: 30 });
    await pressButton(/^Headache/);

    await setSwitch('Still going on', true);
    await pressButton('Save');

    expect(findSideEffect(database, 'side-effect-1')).toEqual(buildSideEffect({ ongoing: true }));
  });

  it('keeps the UTC offset of a start that was recorded in another zone', async () => {
    const { database } = await startWithSideEffect({ startedAt: '2027-01-05T09:00:00+09:00' });
    await pressButton(/^Headache/);

    await pressButton('Save');

    expect(findSideEffect(database, 'side-effect-1')?.startedAt).toBe('2027-01-05T09:00:00+09:00');
  });

  it.each([
    ['Time', '09:42', 'That time is still in the future'],
    ['Hours', '3', 'It would end in the future. Choose an earlier start.'],
    ['Hours', '1.5', 'Enter a whole number from 0 to 9999'],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await startApp({ path: '/side-effect' });
    await describeNausea();
    await setSwitch('Still going on', false);

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('deletes a side effect', async () => {
    await startWithSideEffect();

    await pressButton(/^Headache/);
    await pressButton('Delete side effect');
    await pressButton('Delete');

    expect(screen.getByText('No side effects logged')).toBeOnTheScreen();
  });
});
