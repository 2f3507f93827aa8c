export { BlendEditorScreen as default } from '@/features/blends/blend-editor-screen';
