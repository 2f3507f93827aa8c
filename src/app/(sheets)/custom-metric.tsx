export { CustomMetricSheet as default } from '@/features/metrics/custom-metric-sheet';
