import type { CycleComponent } from './component';
import { DAYS_PER_WEEK, listWeekdays, type Weekday } from './dates';
import type { Formatter } from './formatter';
import { formatCount } from './plural';
import type { FrequencyPattern } from './schedule';

/** Returns "Mon, Fri". */
export function formatWeekdays(weekdays: Weekday[], formatter: Formatter): string {
  return listWeekdays(formatter.locale.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday, 'shortWeekday'))
    .join(', ');
}

function formatInterval(dayCount: number): string {
  if (dayCount === 1) {
    return 'daily';
  }
  return dayCount === DAYS_PER_WEEK ? 'weekly' : `every ${dayCount} days`;
}

export function formatFrequency(pattern: FrequencyPattern, formatter: Formatter): string {
  switch (pattern.frequency) {
    case 'daily':
    case 'everyNDays':
      return formatInterval(pattern.everyN ?? 1);
    case 'weekdays':
      return formatWeekdays(pattern.weekdays ?? [], formatter);
    case 'timesPerWeek':
      return pattern.timesPerWeek === 1 ? 'once a week' : `${pattern.timesPerWeek} times a week`;
    case 'intermittent':
      return `${pattern.activeDayCount} on, ${pattern.inactiveDayCount} off`;
  }
}

/** Returns "250 mcg", or "0.25 mg, then 0.5 mg" for a plan with steps. */
export function formatPlanAmounts(component: CycleComponent, formatter: Formatter): string {
  const amounts = [component.amount, ...component.amountSteps.map((step) => step.amount)];
  return amounts.map((amount) => formatter.formatAmount(amount, component.unit)).join(', then ');
}

export function formatTimesOfDay(component: CycleComponent, formatter: Formatter): string {
  return component.timesOfDay.map((time) => formatter.formatTime(time)).join(', ');
}

/** Returns "8 weeks" or "8 weeks, 2 days", and undefined for less than a week. */
export function formatWeekCount(dayCount: number): string | undefined {
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  if (weekCount === 0) {
    return undefined;
  }
  const weekText = formatCount(weekCount, 'week');
  const remainingDays = dayCount % DAYS_PER_WEEK;
  return remainingDays === 0 ? weekText : `${weekText}, ${formatCount(remainingDays, 'day')}`;
}

/** Returns "Week 5" for day 29. */
export function formatWeekNumber(dayNumber: number): string {
  return `Week ${Math.ceil(dayNumber / DAYS_PER_WEEK)}`;
}

/** Returns "28 days (4 weeks)", or "days 8–40" for a component that starts after its cycle. */
export function formatPlanSpan({ startOffsetDays, durationDays }: CycleComponent): string {
  const dayText =
    startOffsetDays === 0
      ? formatCount(durationDays, 'day')
      : `days ${startOffsetDays + 1}–${startOffsetDays + durationDays}`;
  return durationDays % DAYS_PER_WEEK === 0
    ? `${dayText} (${formatWeekCount(durationDays)})`
    : dayText;
}

/** Returns "daily", or "Mon, Fri, 2 times a day". */
export function formatCadence(component: CycleComponent, formatter: Formatter): string {
  const timeCount = component.timesOfDay.length;
  if (timeCount === 1) {
    return formatFrequency(component, formatter);
  }
  const timesText = `${timeCount} times a day`;
  return component.frequency === 'daily'
    ? timesText
    : `${formatFrequency(component, formatter)}, ${timesText}`;
}
