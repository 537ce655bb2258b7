import { useIsFocused } from 'expo-router';

import { foreground } from '@/services/app/state';

import { useValue } from './useValue';

/** This screen is on top and the app is in the foreground. */
export function useVisible(): boolean {
  const focused = useIsFocused();
  return useValue(foreground) && focused;
}
