export { RecoveryContainer as ErrorBoundary } from '@/root/RecoveryContainer'
export { RootLayout as default } from '@/root/RootLayout'
