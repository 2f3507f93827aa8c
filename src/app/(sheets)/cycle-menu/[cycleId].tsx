export { CycleMenuSheet as default } from '@/features/timeline/cycle-menu-sheet';
