export { TakenTimeSheet as default } from '@/features/doses/taken-time-sheet';
