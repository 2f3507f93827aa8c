export { VialMenuSheet as default } from '@/features/vials/vial-menu-sheet';
