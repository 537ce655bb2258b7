/** Only a browser has other tabs; see `otherTabs.web.ts`. */
export function watchOtherTabs(_key: string, _listener: () => void): void {}
