export { CustomMetricsScreen as default } from '@/features/metrics/custom-metrics-screen';
