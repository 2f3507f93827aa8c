export { AddSheet as default } from '@/features/calendar/add-sheet';
