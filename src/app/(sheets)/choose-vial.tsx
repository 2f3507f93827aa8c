export { VialPickerSheet as default } from '@/features/vials/vial-picker-sheet';
