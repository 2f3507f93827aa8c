import type { DoseStatus } from '@/domain/dose';
import type { Tone } from '@/ui/tone';

/** Each tone is also the name of its colour. */
export const STATUS_TONES: Record<DoseStatus, Tone> = {
  taken: 'success',
  planned: 'accent',
  missed: 'danger',
  skipped: 'neutral',
  rescheduled: 'warning',
};

export const STATUS_TITLES: Record<DoseStatus, string> = {
  taken: 'Taken',
  planned: 'Planned',
  missed: 'Missed',
  skipped: 'Skipped',
  rescheduled: 'Rescheduled',
};
