export { ExtraDoseSheet as default } from '@/features/dose-edit/extra-dose-sheet';
