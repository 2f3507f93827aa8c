export { ComponentEditorScreen as default } from '@/features/component-editor/component-editor-screen';
