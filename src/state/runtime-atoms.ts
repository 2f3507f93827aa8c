import { atom } from 'jotai';

import type { LocalDate } from '@/domain/dates';
import { INITIAL_ENTITLEMENT } from '@/domain/entitlement';
import type { AppLockState } from '@/workflows/app-lock-controller';
import { INITIAL_REMINDER_STATUS } from '@/workflows/reminder-scheduler';

// Each of these three mirrors a controller of the runtime, which is its only writer.
export const entitlementAtom = atom(INITIAL_ENTITLEMENT);
export const reminderStatusAtom = atom(INITIAL_REMINDER_STATUS);
export const appLockStateAtom = atom<AppLockState>('covered');

/** The day of a tapped reminder, until its Day Detail has opened. */
export const tappedReminderDateAtom = atom<LocalDate | null>(null);
