export { PhotoChooserScreen as default } from '@/features/photos/photo-chooser-screen';
