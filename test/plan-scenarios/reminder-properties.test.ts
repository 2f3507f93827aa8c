import fc from 'fast-check';

import { cycleComponents } from '@/db/schema/cycles';
import { doses } from '@/db/schema/doses';
import { updatePreferences } from '@/db/settings';
import { convertToInstant } from '@/domain/time';
import { ReminderScheduler } from '@/workflows/reminder-scheduler';

import { createTestApp, type TestApp } from '../create-test-app';
import { planScenarioArbitrary } from './plan-arbitraries';
import { runPlanScenario } from './run-plan-scenario';

/** Derives the notifications from whole tables, without the planner's query, paging or cache. */
function listExpectedNotifications({ database, services }: TestApp, leadMinutes: number) {
  const now = services.clock.getNow();
  const components = database.select().from(cycleComponents).all();
  const remindedIds = components.filter(({ reminderOn }) => reminderOn).map(({ id }) => id);
  const pendingTimes = database
    .select()
    .from(doses)
    .all()
    .filter((dose) => dose.state === 'pending' && remindedIds.includes(dose.componentId))
    .map((dose) => dose.scheduledAt);

  return [...new Set(pendingTimes)]
    .sort()
    .map((doseTime) => ({ doseTime, doseInstant: convertToInstant(doseTime, now.timeZone) }))
    .filter(({ doseInstant }) => doseInstant > now.instant)
    .slice(0, 61)
    .map(({ doseTime, doseInstant }, index) => {
      const leadInstant = doseInstant - leadMinutes * 60_000;
      return {
        id: `reminder-${doseTime}`,
        instant: leadInstant > now.instant ? leadInstant : doseInstant,
        text: index < 60 ? 'Scheduled reminder' : 'Open Planner to keep reminders coming',
        date: doseTime.slice(0, 10),
      };
    });
}

it('schedules exactly the reminders of the pending doses after each command', async () => {
  const property = fc.asyncProperty(
    planScenarioArbitrary,
    fc.constantFrom(0, 30, 120),
    async (scenario, reminderLeadMin) => {
      const app = await createTestApp();
      app.commitWrite(updatePreferences, { reminderLeadMin });
      const scheduler = new ReminderScheduler(app.services, app.database, () => undefined);

      await runPlanScenario(app, scenario, async () => {
        await scheduler.syncReminders();

        const scheduled = [...app.services.notifications.scheduled];
        scheduled.sort((first, second) => first.id.localeCompare(second.id));
        expect(scheduled).toEqual(listExpectedNotifications(app, reminderLeadMin));
      });
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 20 });
});
