function fresh() {
  return {
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    /** What the user will answer to the system's prompt. */
    answer: 'granted' as 'granted' | 'denied',
    prompts: 0,
    failPosts: false,
    posted: [] as { identifier: string; title: string; body: string }[],
    channels: new Map<string, { name: string; importance: number }>(),
    /** The tap that launched the app. */
    lastResponse: null as object | null,
    onResponse: (_response: object) => {},
  };
}

/** The system's side of expo-notifications. It outlives a restart of the app. */
export const mockNotifications = fresh();

jest.mock('expo-notifications', () => {
  const system = mockNotifications;
  const status = () => ({
    status: system.permission,
    granted: system.permission === 'granted',
    canAskAgain: system.permission !== 'denied',
  });
  return {
    AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
      .AndroidImportance,
    setNotificationHandler() {},
    getPermissionsAsync: async () => status(),
    async requestPermissionsAsync() {
      system.prompts++;
      if (system.permission === 'undetermined') system.permission = system.answer;
      return status();
    },
    getNotificationChannelAsync: async (id: string) => system.channels.get(id) ?? null,
    setNotificationChannelAsync: async (id: string, channel) => void system.channels.set(id, channel),
    async scheduleNotificationAsync({ identifier, content: { title, body } }) {
      if (system.failPosts) throw new Error('Failed to schedule the notification');
      system.posted.push({ identifier, title, body });
      return identifier;
    },
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null),
    addNotificationResponseReceivedListener: (listener) => void (system.onResponse = listener),
  };
});

beforeEach(() => void Object.assign(mockNotifications, fresh()));
