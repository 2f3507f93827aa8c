export { ExtendSheet as default } from '@/features/extend/extend-sheet';
