import './control-panel.css';

import { type ReactElement, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import { ClockControls } from './clock-controls';
import type { PreviewController } from './preview-controller';
import { type ChoiceName, OPTION_CHOICES } from './preview-options';
import { ReminderList } from './reminder-list';
import { SAMPLE_CHOICES } from './start-preview';

/** Matches the media query in preview.css. */
const MIN_WINDOW_WIDTH = 800;

const CHOICE_FIELDS: { name: ChoiceName; label: string }[] = [
  { name: 'notifications', label: 'Notifications' },
  { name: 'alarms', label: 'Alarms' },
  { name: 'camera', label: 'Camera' },
  { name: 'library', label: 'Library' },
  { name: 'store', label: 'Store answer' },
  { name: 'account', label: 'Store account' },
  { name: 'passcode', label: 'Passcode' },
  { name: 'disk', label: 'Disk' },
];

export function ControlPanel({
  controller,
}: {
  controller: PreviewController;
}): ReactElement | null {
  const { appLifecycle } = controller.services;
  const options = useSyncExternalStore(controller.addOptionListener, controller.getOptions);
  const isActive =
    useSyncExternalStore(appLifecycle.addListener, appLifecycle.getState) === 'active';
  const { width } = useWindowDimensions();

  function loadSample(sample: string): void {
    location.assign(`/?${new URLSearchParams({ ...options, sample }).toString()}`);
  }

  // On a phone these change outside the app, which notices when it resumes.
  function selectChoice(name: ChoiceName, choice: string): void {
    controller.setAppState('background');
    controller.setOptions({ [name]: choice });
    controller.setAppState('active');
  }

  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <aside className="control-panel" aria-label="Preview controls">
      <section>
        <h2>Replace data with a sample</h2>
        <div className="button-row">
          {SAMPLE_CHOICES.map((sample) => (
            <button key={sample} onClick={() => loadSample(sample)}>
              {sample}
            </button>
          ))}
        </div>
      </section>
      <ClockControls controller={controller} />
      <section>
        <h2>Phone</h2>
        {CHOICE_FIELDS.map(({ name, label }) => (
          <label key={name}>
            {label}
            <select
              value={options[name]}
              onChange={({ target }) => selectChoice(name, target.value)}
            >
              {OPTION_CHOICES[name].map((choice) => (
                <option key={choice}>{choice}</option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={() => controller.setAppState(isActive ? 'background' : 'active')}>
          {isActive ? 'Send to background' : 'Bring to foreground'}
        </button>
      </section>
      <ReminderList controller={controller} />
    </aside>
  );
}
