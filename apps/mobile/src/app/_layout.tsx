import '@/features/profile';
export { CrashScreen as ErrorBoundary } from '@/features/frame/crash-screen';
export { RootLayout as default } from '@/features/frame/root-layout';
