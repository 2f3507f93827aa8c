import { pauseComponent, resumeComponent } from '@/domain/pause';

import type { TestCycle } from './create-test-cycle';

export const PAUSE = { startDate: '2027-02-04', endDate: '2027-02-06' };

export function buildPauseContext(cycle: TestCycle) {
  return { startDate: '2027-02-01', now: cycle.clock.getNow() };
}

export function savePause(cycle: TestCycle, range = PAUSE, { keepsDoseCount = true } = {}) {
  const pause = { ...range, keepsDoseCount };
  cycle.editComponent(pauseComponent(cycle.getComponent(), pause, buildPauseContext(cycle)));
}

export function saveResume(cycle: TestCycle) {
  cycle.editComponent(resumeComponent(cycle.getComponent(), buildPauseContext(cycle)));
}

export function listDaysOfMonth(cycle: TestCycle) {
  return cycle.listDoseDates().map((date) => Number(date.slice(-2)));
}
