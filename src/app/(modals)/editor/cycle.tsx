export { CycleEditorScreen as default } from '@/features/cycle-editor/cycle-editor-screen';
