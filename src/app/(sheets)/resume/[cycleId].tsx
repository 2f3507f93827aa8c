export { ResumeSheet as default } from '@/features/pause/resume-sheet';
