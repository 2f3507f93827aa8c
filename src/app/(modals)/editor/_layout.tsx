export { AppStack as default } from '@/features/shell/app-stack';
