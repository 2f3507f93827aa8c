import { type ReactElement, useSyncExternalStore } from 'react';

import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '@/domain/dates';

import type { PreviewController } from './preview-controller';

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Tokyo',
  'UTC',
];

const CLOCK_STEPS = [
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+1 week', durationMs: DAYS_PER_WEEK * DAY_MS },
];

export function ClockControls({ controller }: { controller: PreviewController }): ReactElement {
  const { clock } = controller.services;
  const now = useSyncExternalStore(clock.addListener, clock.getNow);
  const timeZones = new Set([...TIME_ZONES, now.timeZone]);

  function setClock(input: HTMLInputElement): void {
    if (input.validity.valid) {
      controller.setOptions({ now: input.value });
    }
  }

  return (
    <section>
      <h2>Clock</h2>
      <label>
        Now
        <input
          required
          type="datetime-local"
          max="9999-12-31T23:59"
          value={now.dateTime}
          onChange={({ target }) => setClock(target)}
        />
      </label>
      <label>
        Zone
        <select
          value={now.timeZone}
          onChange={({ target }) => controller.setOptions({ zone: target.value })}
        >
          {[...timeZones].map((timeZone) => (
            <option key={timeZone}>{timeZone}</option>
          ))}
        </select>
      </label>
      <div className="button-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => controller.advanceMinutes(durationMs / MINUTE_MS)}>
            {label}
          </button>
        ))}
        <button onClick={() => controller.setOptions({ now: '', zone: '' })}>Reset</button>
      </div>
    </section>
  );
}
