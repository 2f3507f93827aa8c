import type { AppLifecycleState } from '@/services/app-lifecycle-service';
import { startMinuteTimer } from '@/services/minute-timer';

import { ListenerSet } from '../stand-ins/listener-set';
import { applyClockAndLocale, applyDeviceOptions } from './apply-options';
import type { PreviewServices } from './create-preview-services';
import { type PreviewOptions, saveOptions } from './preview-options';

/** Drives the simulated phone. The panel uses it, and Playwright reaches it as `window.preview`. */
export class PreviewController {
  readonly services: PreviewServices;
  private options: PreviewOptions;
  private readonly optionListeners = new ListenerSet();

  constructor(services: PreviewServices, options: PreviewOptions) {
    this.services = services;
    this.options = options;
    applyDeviceOptions(services, options);
    startMinuteTimer(Date.now, () => {
      if (this.options.now === '') {
        services.clock.setInstant(Date.now());
      }
    });
  }

  getOptions = (): PreviewOptions => this.options;

  addOptionListener = this.optionListeners.addListener;

  setOptions(changes: Partial<PreviewOptions>): void {
    this.options = saveOptions({ ...this.options, ...changes });
    applyDeviceOptions(this.services, changes);
    applyClockAndLocale(this.services, this.options);
    this.optionListeners.notifyListeners();
  }

  /** Stops the clock `minuteCount` minutes from its current time. */
  advanceMinutes(minuteCount: number): void {
    this.services.clock.advanceMinutes(minuteCount);
    this.setOptions({ now: this.services.clock.getNow().dateTime });
  }

  setAppState(state: AppLifecycleState): void {
    this.services.appLifecycle.setState(state);
  }
}
