import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Share } from 'react-native';

/** A link that opens this app at a path: the page's own origin on the web, the app's scheme on a phone. */
export function appLink(path: string): string {
  return createURL(path);
}

/** Through the system's share sheet or, where there is none, the clipboard. */
export async function shareText(message: string): Promise<'OFFERED' | 'COPIED' | 'FAILED'> {
  try {
    await Share.share({ message });
    return 'OFFERED';
  } catch (error) {
    // A browser reports a sheet that the user closed as an error.
    if ((error as Error).name === 'AbortError') return 'OFFERED';
    return (await setStringAsync(message).catch(() => false)) ? 'COPIED' : 'FAILED';
  }
}
