import type { AddressInfo, Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { SECOND } from '@/domain/time';

import { serveWebApp } from './web';
import { ANSWER_WITHIN } from '../src/cache/within';
import type { Clock } from '../src/clock';
import { createRelay } from '../src/relay';
import { SettingsError, type Settings } from '../src/settings';

export interface Running {
  url: string;
  /** Finishes the requests under way, and writes what is unwritten. */
  close(): Promise<void>;
}

/** Node's 511 overflows when a crowd connects at once, and a dropped attempt waits a second to try again. */
const WAITING_CONNECTIONS = 4096;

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

/** Node waits for every open connection, so each is ended as soon as it has no reply coming. */
function closerOf(app: FastifyInstance): Running['close'] {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));

  return async () => {
    const deadline = performance.now() + ANSWER_WITHIN + SECOND;
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0 || performance.now() > deadline) socket.destroy();
    }, 50);
    await app.close().finally(() => clearInterval(sweep));
  };
}

/** The relay on the sources that its settings name and, given its folder, the web app on the same port. */
export async function serve(settings: Settings, extras: { clock?: Clock; webDir?: string } = {}): Promise<Running> {
  const { host, port } = settings;
  const app = await createRelay({ settings, clock: extras.clock });
  const close = closerOf(app);
  try {
    if (extras.webDir) await serveWebApp(app, extras.webDir);
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
  } catch (error) {
    await app.close();
    throw explainListenError(error, settings);
  }

  const name = isEveryAddress(host) ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host;
  return { url: `http://${name}:${(app.server.address() as AddressInfo).port}`, close };
}
