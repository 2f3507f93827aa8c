export { CycleListScreen as default } from '@/features/cycles/cycle-list-screen';
