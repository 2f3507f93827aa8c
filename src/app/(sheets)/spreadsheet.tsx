export { SpreadsheetSheet as default } from '@/features/spreadsheet/spreadsheet-sheet';
