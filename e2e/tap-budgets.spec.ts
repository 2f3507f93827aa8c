import { fillField, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

// Each action after `openApp` is one tap, as is typing a value or setting a picker.

test('first launch to a saved plan takes 7 taps', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'I understand');
  await pressButton(page, 'Plan a cycle');
  await fillField(page, 'Search', 'sema');
  await pressButton(page, /^Semax/);
  await fillField(page, 'Amount per dose', '250');
  await pressButton(page, 'Add to cycle');
  await pressButton(page, 'Save cycle');

  await expect(page.getByRole('heading', { name: 'January cycle' })).toBeVisible();
});

test('logging a due dose takes 1 tap', async ({ page }) => {
  await openApp(page, { sample: 'design', now: '2027-01-08T10:00' });

  await pressButton(page, 'Mark taken: TB-500, 10:00 AM');

  await expect(page.getByText('Taken 10:00 AM')).toBeVisible();
});

test('logging three doses that are due together takes 1 tap', async ({ page }) => {
  await openApp(page, { sample: 'long-names', now: '2027-01-08T07:00' });

  await pressButton(page, 'Take all at 7:00 AM');

  await expect(page.getByText('Taken 7:00 AM')).toHaveCount(3);
});

test('catching up three missed days takes 2 taps', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openApp(page, { now: '2027-01-11T07:00' });

  await pressButton(page, '5 earlier doses not logged');
  await pressButton(page, 'Mark all taken');

  await expect(page.getByText('5 doses marked taken')).toBeVisible();
});

test('moving a dose to tomorrow at 20:00 takes 4 taps', async ({ page }) => {
  await openApp(page, { sample: 'design' });

  await pressButton(page, /^TB-500, 10:00 AM/);
  await pressButton(page, /^Reschedule/);
  await fillField(page, 'Time', '20:00');
  await pressButton(page, /^Move to/);

  await expect(page.getByText('Rescheduled to tomorrow, 8:00 PM')).toBeVisible();
});

test('correcting a past amount takes 4 taps', async ({ page }) => {
  await openApp(page, { sample: 'design' });

  await pressButton(page, /^Wednesday, January 6/);
  await pressButton(page, /^BPC-157, 8:00 AM, 250 mcg, Taken 8:00 AM/);
  await fillField(page, 'Amount taken', '200');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('BPC-157, 8:00 AM, 200 mcg, Taken 8:00 AM')).toBeVisible();
});
