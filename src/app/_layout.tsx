export { RootLayout as default } from '@/bootstrap/root-layout';
export { RecoveryScreen as ErrorBoundary } from '@/core/components/recovery-screen';

/** Keeps Home beneath a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };
