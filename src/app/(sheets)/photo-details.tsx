export { PhotoDetailsSheet as default } from '@/features/photos/photo-details-sheet';
