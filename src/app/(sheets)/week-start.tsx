export { WeekStartSheet as default } from '@/features/settings/week-start-sheet';
