export { LeadTimeSheet as default } from '@/features/reminders/lead-time-sheet';
