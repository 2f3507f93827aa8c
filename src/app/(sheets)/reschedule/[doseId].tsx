export { RescheduleSheet as default } from '@/features/doses/reschedule-sheet';
