export { RootLayout as default } from '@/composition/root-layout';
export { ScreenErrorBoundary as ErrorBoundary } from '@/core/navigation/screen-error-boundary';
