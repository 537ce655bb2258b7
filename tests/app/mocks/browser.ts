/** The in-app browser: the pages that it was asked to open. */
export const mockBrowser = { opened: [] as string[], installed: true };

jest.mock('expo-web-browser', () => ({
  async openBrowserAsync(url: string) {
    if (!mockBrowser.installed) throw new Error('No matching browser activity found');
    mockBrowser.opened.push(url);
  },
}));

beforeEach(() => void Object.assign(mockBrowser, { opened: [], installed: true }));
