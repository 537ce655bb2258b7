import { startUp } from '@/services/startup';

export { CrashScreen as ErrorBoundary, RootLayout as default } from '@/components/shell/RootLayout';

void startUp();
