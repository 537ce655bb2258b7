import type { AddressInfo } from 'node:net';

import { serveWebApp } from './web';
import type { Clock } from '../src/clock';
import { createRelay } from '../src/relay';
import { SettingsError, type Settings } from '../src/settings';

export interface Running {
  url: string;
  /** Finishes the requests under way, and writes what is unwritten. */
  close(): Promise<void>;
}

export const isEveryAddress = (host: string): boolean => host === '0.0.0.0' || host === '::';

/** A failure to listen, in the operator's words. Any other error is returned as it is. */
export function explainListenError(error: unknown, { host, port }: Settings): unknown {
  const notHere = `HOST must be an address of this machine, and "${host}" is not.`;
  const message = {
    EADDRINUSE: `Port ${port} is already in use. Stop what is using it, or choose another with --port or PORT.`,
    EACCES: `This user may not listen on port ${port}. Choose another with --port or PORT.`,
    EADDRNOTAVAIL: notHere,
    ENOTFOUND: notHere,
    EAI_AGAIN: notHere,
  }[(error as NodeJS.ErrnoException).code ?? ''];
  return message ? new SettingsError(message) : error;
}

/** The relay on the sources that its settings name and, given its folder, the web app on the same port. */
export async function serve(settings: Settings, extras: { clock?: Clock; webDir?: string } = {}): Promise<Running> {
  const { host, port } = settings;
  const app = await createRelay({ settings, clock: extras.clock });
  try {
    if (extras.webDir) await serveWebApp(app, extras.webDir);
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw explainListenError(error, settings);
  }

  async function close(): Promise<void> {
    // A phone keeps its connection after the last reply, which would hold the server open.
    const dropIdle = setInterval(() => app.server.closeIdleConnections(), 50);
    await app.close().finally(() => clearInterval(dropIdle));
  }

  const name = isEveryAddress(host) ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host;
  return { url: `http://${name}:${(app.server.address() as AddressInfo).port}`, close };
}
