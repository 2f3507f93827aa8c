export { SitePickerSheet as default } from '@/features/sites/site-picker-sheet';
