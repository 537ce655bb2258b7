import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';

import { followLink, tappedPath } from '@/services/taps/tappedPath';

import { useValue } from './useValue';

/** Follows a tap outside the app, once the navigator is `mounted`. */
export function useTappedPath(mounted: boolean): void {
  const path = useValue(tappedPath);
  useEffect(() => {
    if (!mounted || path === null) return;
    tappedPath.set(null);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }, [mounted, path]);

  // On Android the router waits only 150 ms for the link that launched the app, and then opens the Watchlist.
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (!mounted || Platform.OS !== 'android') return;
    void Linking.getInitialURL().then((url) => {
      const route = navigation.getCurrentRoute() as { name: string } | undefined;
      if (url && route?.name === 'index') followLink(url);
    });
  }, [mounted, navigation]);
}
