export { DoseEditSheet as default } from '@/features/dose-edit/dose-edit-sheet';
