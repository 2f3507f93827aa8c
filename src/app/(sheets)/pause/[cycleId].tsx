export { PauseSheet as default } from '@/features/pause/pause-sheet';
