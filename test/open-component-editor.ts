import { startApp } from './render-app';
import { pressButton } from './screen-actions';
import { startRunningCycle } from './start-running-cycle';

export async function openNewComponent(options = {}) {
  await startApp({ now: '2027-02-03T07:00', ...options, path: '/editor/cycle' });
  await pressButton(/^BPC-157,/);
}

export async function openRunningComponent(now: string, component: object) {
  const app = await startRunningCycle({
    now,
    components: [component],
    path: '/editor/cycle?cycleId=cycle-1',
  });
  await pressButton(/^BPC-157/);
  return app;
}
