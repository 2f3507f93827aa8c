import {
  addDays,
  addMinutes,
  combineDateAndTime,
  getTimePart,
  MINUTES_PER_HOUR,
  type LocalDateTime,
} from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import type { Now } from '@/domain/time';

const EVENING_TIME = '20:00';

interface RescheduleShortcut {
  title: string;
  dateTime: LocalDateTime;
}

export function getTomorrowAtSameTime(dose: Dose, now: Now): LocalDateTime {
  return combineDateAndTime(addDays(now.date, 1), getTimePart(dose.scheduledAt));
}

export function listRescheduleShortcuts(dose: Dose, now: Now): RescheduleShortcut[] {
  const shortcuts = [
    { title: 'In 1 hour', dateTime: addMinutes(now.dateTime, MINUTES_PER_HOUR) },
    { title: 'This evening', dateTime: combineDateAndTime(now.date, EVENING_TIME) },
    { title: 'Tomorrow', dateTime: getTomorrowAtSameTime(dose, now) },
  ];
  return shortcuts.filter(({ dateTime }) => dateTime > now.dateTime);
}
