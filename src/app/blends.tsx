export { BlendsScreen as default } from '@/features/blends/blends-screen';
