export { VialsScreen as default } from '@/features/vials/vials-screen';
