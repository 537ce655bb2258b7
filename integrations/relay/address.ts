/** Empty in the web build that the relay serves, where requests go to the page's own origin. */
export const RELAY_URL = (process.env.EXPO_PUBLIC_RELAY_URL ?? '').trim().replace(/\/+$/, '');
