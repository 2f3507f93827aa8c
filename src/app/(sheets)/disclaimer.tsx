export { DisclaimerSheet as default } from '@/features/settings/disclaimer-sheet';
