export { RootLayout as default } from '@/features/shell/root-layout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/error-screens';

// A link to any route opens it above the tabs, so Back always has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
