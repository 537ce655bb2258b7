import { useEffect, useState } from 'react';

import { holdWakeLock } from '@/integrations/device/wakeLock';

import { useVisible } from './useVisible';

/** Held while the screen is visible, and so retaken on return: a browser drops it with the page. True if refused. */
export function useWakeLock(): boolean {
  const visible = useVisible();
  const [refused, setRefused] = useState(false);
  useEffect(() => (visible ? holdWakeLock((held) => setRefused(!held)) : undefined), [visible]);
  return refused;
}
