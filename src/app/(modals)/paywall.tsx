export { PaywallScreen as default } from '@/features/purchase/paywall';
