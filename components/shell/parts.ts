import { createObservable } from '@/services/state/observable';

import * as all from './laterParts';

// A phone's bundle is one file, so every part is there from the start. See `parts.web.ts`.

export { startAppWideWork as startParts } from '@/services/app/appWideWork';

export const parts = createObservable<typeof all | 'FAILED' | undefined>(all);

export async function loadParts(): Promise<void> {}
