export { VialReviewSheet as default } from '@/features/vial-editor/vial-review-sheet';
