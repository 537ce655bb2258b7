import { renderLayout } from '@/tests/support/widgetRuntime';

import { quit } from './app';
import { device, fetchFromStandIn } from './device';
import { phone } from './phone';

export const SAMSUNG = '005930';
export const HYNIX = '000660';

export function setPrice(code: string, price: number) {
  device.relay.data.quotes.find(({ regular }) => regular.code === code)!.regular.price = price;
}

/** The iOS widget as it reads at that time, with nothing more from the app. */
export function widgetView(widgetFamily: string, at = Date.now()) {
  const { timestamp, props } = phone.widget.timeline.findLast((entry) => entry.timestamp <= at)!;
  return renderLayout(phone.widget.layout, props, { widgetFamily, timestamp, widgetContentMargins: {} });
}

/** Starts the app's process with no screen, as the system does for a task. */
function wakeHeadless(entry: string) {
  quit();
  device.appState = 'background';
  jest.requireActual(entry);
  // Loading Expo installs its own.
  globalThis.fetch = fetchFromStandIn as unknown as typeof fetch;
}

export async function runBackgroundTask() {
  wakeHeadless('@/tasks');
  const result = phone.tasks.get(phone.scheduled!.name)!();
  await jest.advanceTimersByTimeAsync(100);
  return result;
}
