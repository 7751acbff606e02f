export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

/** Keeps the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };
