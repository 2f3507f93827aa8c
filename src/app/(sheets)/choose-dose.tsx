export { DoseChoiceSheet as default } from '@/features/doses/dose-choice-sheet';
