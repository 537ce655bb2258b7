import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchConnection } from '@/integrations/device/network';
import type { Observable } from '@/services/state/observable';

// iOS reports "inactive" while the app is still on screen, such as under Control Centre.
focusManager.setEventListener((setFocused) => {
  setFocused(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
  return () => subscription.remove();
});
onlineManager.setEventListener(watchConnection);

export const foreground: Observable<boolean> = {
  get: () => focusManager.isFocused(),
  subscribe: (listener) => focusManager.subscribe(listener),
};

export const online: Observable<boolean> = {
  get: () => onlineManager.isOnline(),
  subscribe: (listener) => onlineManager.subscribe(listener),
};
