import type { Notifications } from './types';

export type * from './types';

/** A web page posts none, so every alert there is the banner on Today. */
export const notifications: Notifications = {
  permission: async () => 'UNSUPPORTED',
  requestPermission: async () => 'UNSUPPORTED',
  post: async () => false,
  onOpen: () => undefined,
};
