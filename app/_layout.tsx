import { startParts } from '@/components/shell/parts';
import { startUp } from '@/services/app/startup';

export { CrashScreen as ErrorBoundary, RootLayout as default } from '@/components/shell/RootLayout';

void startUp().then(startParts);
