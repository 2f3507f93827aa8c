import { type LocalDateTime, MINUTE_MS } from '@/domain/dates';
import { convertToInstant, createNow, type Now } from '@/domain/time';
import type { ClockService } from '@/services/clock-service';

import { ListenerSet } from './listener-set';

/** A clock that moves only through its setters, each of which notifies the listeners. */
export class FakeClockService implements ClockService {
  private readonly listeners = new ListenerSet();
  private now = createNow(0, 'UTC');

  getNow = (): Now => this.now;

  addListener = this.listeners.addListener;

  setInstant(instant: number, timeZone = this.now.timeZone): void {
    this.now = createNow(instant, timeZone);
    this.notifyListeners();
  }

  setDateTime(dateTime: LocalDateTime, timeZone = this.now.timeZone): void {
    this.setInstant(convertToInstant(dateTime, timeZone), timeZone);
  }

  advanceMinutes(minuteCount: number): void {
    this.setInstant(this.now.instant + minuteCount * MINUTE_MS);
  }

  /** Keeps the instant, as travel does, so the wall-clock time changes. */
  setTimeZone(timeZone: string): void {
    this.setInstant(this.now.instant, timeZone);
  }

  notifyListeners(): void {
    this.listeners.notifyListeners();
  }
}
