export { VialScreen as default } from '@/features/vials/vial-screen';
