import { useEffect, type ReactNode } from 'react';

import { Placeholder } from '@/components/ui/Placeholder';
import { useValue } from '@/hooks/useValue';

import type * as Parts from './laterParts';
import { loadParts, parts } from './parts';

type ScreenName = Extract<keyof typeof Parts, `${string}Screen`>;

/** The rest of the app once it has loaded. Loading starts when `wanted` turns true. */
export function useLaterParts(wanted = true): typeof Parts | undefined {
  useEffect(() => {
    if (wanted) void loadParts();
  }, [wanted]);
  const loaded = useValue(parts);
  return loaded === 'FAILED' ? undefined : loaded;
}

/** A route whose screen is in `laterParts`. */
export function later(name: ScreenName): () => ReactNode {
  return function LaterScreen() {
    const loaded = useLaterParts();
    const failure = useValue(parts) === 'FAILED' ? 'UNREACHABLE' : undefined;
    if (!loaded) return <Placeholder state={{ failure, refresh: loadParts }} skeleton={null} />;
    const { [name]: Screen, GestureHandlerRootView } = loaded;
    return (
      <GestureHandlerRootView>
        <Screen />
      </GestureHandlerRootView>
    );
  };
}
