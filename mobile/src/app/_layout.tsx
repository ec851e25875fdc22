export { CrashScreen as ErrorBoundary } from '@/components/launch/CrashScreen';
export { RootLayout as default } from '@/components/launch/RootLayout';
