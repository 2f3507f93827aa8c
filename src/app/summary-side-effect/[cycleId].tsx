export { SideEffectEntriesScreen as default } from '@/features/summary/side-effect-entries-screen';
