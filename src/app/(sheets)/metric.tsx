export { MetricEntrySheet as default } from '@/features/metrics/metric-entry-sheet';
