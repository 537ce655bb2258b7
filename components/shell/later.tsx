import { useEffect, type ReactNode } from 'react';

import { Placeholder } from '@/components/ui/Placeholder';
import { useValue } from '@/hooks/useValue';
import { createObservable } from '@/services/state/observable';

import type * as Parts from './laterParts';

type ScreenName = Extract<keyof typeof Parts, `${string}Screen`>;

const parts = createObservable<typeof Parts | undefined>(undefined);
const failed = createObservable(false);

async function loadParts(): Promise<void> {
  try {
    const loaded = await import('./laterParts');
    if (parts.get()) return;
    parts.set(loaded);
    loaded.startAppWideWork();
  } catch (error) {
    console.error(error);
    failed.set(true);
  }
}

/** The rest of the app once it has loaded. Loading starts when `wanted` turns true. */
export function useLaterParts(wanted = true): typeof Parts | undefined {
  useEffect(() => {
    if (wanted) void loadParts();
  }, [wanted]);
  return useValue(parts);
}

/** A route whose screen is in `laterParts`. */
export function later(name: ScreenName): () => ReactNode {
  return function LaterScreen() {
    const loaded = useLaterParts();
    const failing = useValue(failed);
    if (!loaded) return <Placeholder state={{ failing, refresh: loadParts }} skeleton={null} />;
    const { [name]: Screen, GestureHandlerRootView } = loaded;
    return (
      <GestureHandlerRootView>
        <Screen />
      </GestureHandlerRootView>
    );
  };
}
