export { CheckInSheet as default } from '@/features/check-ins/check-in-sheet';
