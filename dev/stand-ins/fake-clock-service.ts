import { type LocalDateTime, MINUTE_MS } from '@/domain/dates';
import { convertToInstant, createNow, type Now } from '@/domain/time';
import type { ClockService } from '@/services/clock-service';

import { ListenerSet } from './listener-set';

/** A clock that moves only through its setters, each of which notifies the listeners. */
export class FakeClockService implements ClockService {
  private readonly listeners = new ListenerSet();
  private now: Now;

  constructor(dateTime: LocalDateTime, timeZone: string) {
    this.now = createNow(convertToInstant(dateTime, timeZone), timeZone);
  }

  getNow = (): Now => this.now;

  addListener = this.listeners.addListener;

  setDateTime(dateTime: LocalDateTime): void {
    this.setNow(convertToInstant(dateTime, this.now.timeZone), this.now.timeZone);
  }

  advanceMinutes(minuteCount: number): void {
    this.setNow(this.now.instant + minuteCount * MINUTE_MS, this.now.timeZone);
  }

  /** Keeps the instant, as travel does, so the wall-clock time changes. */
  setTimeZone(timeZone: string): void {
    this.setNow(this.now.instant, timeZone);
  }

  notifyListeners(): void {
    this.listeners.notifyListeners();
  }

  private setNow(instant: number, timeZone: string): void {
    this.now = createNow(instant, timeZone);
    this.notifyListeners();
  }
}
