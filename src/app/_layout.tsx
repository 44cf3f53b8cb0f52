export { CrashScreen as ErrorBoundary } from '@/screens/trouble/crash-screen';
export { Routes as default } from '@/shell/routes';

// A screen opened by a link still has Home behind it.
export const unstable_settings = { anchor: 'index' };
