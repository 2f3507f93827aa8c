export { AddPhotoSheet as default } from '@/features/photos/add-photo-sheet';
