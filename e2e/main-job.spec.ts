import { fillField, openTab, pressButton, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('a new user plans a stack, logs doses, edits the plan and finds it after a reload', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-08T08:05' });
  await pressButton(page, 'I understand');

  await test.step('plan two peptides and a blend', async () => {
    await pressButton(page, 'Plan a cycle');
    await fillField(page, 'Search', 'bpc 157');
    await pressButton(page, /^BPC-157/);
    await fillField(page, 'Amount per dose', '250');
    await pressButton(page, 'Add to cycle');

    await pressButton(page, 'Add peptide or blend');
    await fillField(page, 'Search', 'tb500');
    await pressButton(page, /^TB-500/);
    await fillField(page, 'Amount per dose', '2');
    await selectOption(page, 'Weekly');
    await pressButton(page, 'Add to cycle');

    await pressButton(page, 'Add peptide or blend');
    await pressButton(page, 'New blend');
    await fillField(page, 'Name', 'Night blend');
    await pressButton(page, 'Add ingredient');
    await pressButton(page, /^CJC-1295 \(no DAC\)/);
    await fillField(page, 'Amount of CJC-1295 (no DAC)', '5');
    await pressButton(page, 'Save blend');
    await fillField(page, 'Amount per dose', '300');
    await fillField(page, 'Time', '21:30');
    await pressButton(page, 'Add to cycle');

    await pressButton(page, 'Save cycle');
    await expect(page.getByRole('group', { name: '60 to go' })).toBeVisible();
  });

  await test.step("log today's doses", async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Take all at 8:00 AM');
    await pressButton(page, /^Night blend, 9:30 PM/);
    await pressButton(page, /^Skip/);
  });

  await test.step('raise one amount', async () => {
    await openTab(page, 'Cycles');
    await pressButton(page, /^January cycle/);
    await pressButton(page, 'Edit plan');
    await pressButton(page, /^BPC-157, 250 mcg/);
    await fillField(page, 'Amount per dose', '500');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save cycle');
    await pressButton(page, 'Save changes');
    await pressButton(page, 'Back');
    await openTab(page, 'Calendar');
  });

  await page.reload();

  await expect(page.getByLabel('Friday, January 8: 2 taken, 1 skipped')).toBeVisible();
  await expect(page.getByLabel('BPC-157, 8:00 AM, 250 mcg, Taken 8:05 AM')).toBeVisible();
  await pressButton(page, 'Saturday, January 9: 2 planned');
  await expect(page.getByLabel('BPC-157, 8:00 AM, 500 mcg, Planned')).toBeVisible();
});
