export { TabsLayout as default } from '@/composition/tabs-layout';
export { ScreenErrorBoundary as ErrorBoundary } from '@/core/navigation/screen-error-boundary';
