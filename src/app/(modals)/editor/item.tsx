export { ItemPickerScreen as default } from '@/features/item-picker/item-picker-screen';
