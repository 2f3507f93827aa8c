export { SideEffectSheet as default } from '@/features/side-effects/side-effect-sheet';
