import { router } from 'expo-router';
import { useEffect } from 'react';

import { tappedPath } from '@/services/taps/tappedPath';

import { useValue } from './useValue';

/** Follows a tap on a notification, once the navigator is `mounted`. */
export function useTappedPath(mounted: boolean): void {
  const path = useValue(tappedPath);
  useEffect(() => {
    if (!mounted || path === null) return;
    tappedPath.set(null);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }, [mounted, path]);
}
