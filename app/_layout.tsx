export { AppStack as default } from '@/screens/shell/AppStack';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/Trouble';
