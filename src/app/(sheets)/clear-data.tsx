export { ClearDataSheet as default } from '@/features/clear-data/clear-data-sheet';
