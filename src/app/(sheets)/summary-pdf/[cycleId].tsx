export { SummaryPdfSheet as default } from '@/features/summary-pdf/summary-pdf-sheet';
