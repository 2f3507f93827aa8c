export { JournalEditorScreen as default } from '@/features/journal/journal-editor-screen';
