import { openBrowserAsync } from 'expo-web-browser';

import { colors } from '@/constants/theme';

/** Opens a page in the in-app browser. Rejects on a phone that has none. */
export async function openPage(url: string): Promise<void> {
  await openBrowserAsync(url, { toolbarColor: colors.page, controlsColor: colors.accent, dismissButtonStyle: 'close' });
}
