export { PlanPreviewSheet as default } from '@/features/plan-preview/plan-preview-sheet';
