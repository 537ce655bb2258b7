/** A new tab. expo-web-browser's pop-up would give the outlet's page a handle on this one. */
export async function openPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
