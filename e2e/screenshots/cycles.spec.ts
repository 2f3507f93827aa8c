import { fillField, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('cycle lists', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycles' });
  await captureScreen(page, 'cycles');
  await pressButton(page, /^Archived/);
  await captureScreen(page, 'cycles-archived');
});

test('timeline', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await captureScreen(page, 'timeline');
  await selectOption(page, 'Whole cycle');
  await captureScreen(page, 'timeline-whole');
  await selectOption(page, 'Days');
  await captureScreen(page, 'timeline-days');
  await pressButton(page, 'More');
  await captureScreen(page, 'cycle-menu');
  await pressButton(page, /^Delete/);
  await captureScreen(page, 'cycle-delete');
});

test('pause and resume', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await pressButton(page, 'Pause');
  await captureScreen(page, 'pause');
  await pressButton(page, 'Review pause');
  await captureScreen(page, 'pause-preview');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'timeline-paused');
  await pressButton(page, 'Cancel pause');
  await captureScreen(page, 'pause-cancel');
  await openApp(page, { now: '2027-01-11T07:00' });
  await captureScreen(page, 'calendar-paused');
  await pressButton(page, 'Resume');
  await captureScreen(page, 'resume');
  await pressButton(page, 'Review and resume');
  await captureScreen(page, 'resume-preview');
  await openApp(page, { now: '2027-01-11T07:00', path: '/cycles' });
  await captureScreen(page, 'cycles-paused');
  await openApp(page, { now: '2027-01-16T07:00', path: '/resume/winter' });
  await captureScreen(page, 'resume-over');
});

test('extension', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await pressButton(page, 'Extend');
  await fillField(page, 'Extend by', '2');
  await captureScreen(page, 'extend');
  await fillField(page, 'Extend by', '');
  await pressButton(page, 'Review extension');
  await captureScreen(page, 'extend-error');
  await fillField(page, 'Extend by', '2');
  await pressButton(page, 'Review extension');
  await captureScreen(page, 'extend-preview');
});

test('largest cycle', async ({ page }) => {
  await openApp(page, { sample: 'largest-cycle', path: '/cycle/largest', persist: 'off' });
  await captureScreen(page, 'timeline-largest');
  await selectOption(page, 'Whole cycle');
  await captureScreen(page, 'timeline-largest-whole');
});

test('cycles with the longest names', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/cycles' });
  await captureScreen(page, 'cycles-long-names');
  await pressButton(page, /^Winter recovery/);
  await captureScreen(page, 'timeline-long-names');
  await pressButton(page, 'Edit plan');
  await captureScreen(page, 'cycle-editor-long-names');
  await pressButton(page, /^Overnight/);
  await captureScreen(page, 'component-long-names');
});
