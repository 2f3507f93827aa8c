export { ConfirmationSheet as default } from '@/features/shell/confirmation-sheet';
