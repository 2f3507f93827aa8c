export { VialEditorScreen as default } from '@/features/vial-editor/vial-editor-screen';
