import { useSyncExternalStore } from 'react';

import type { Observable } from '@/services/state/observable';

export function useValue<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
