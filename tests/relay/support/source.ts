import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { onTestFinished } from 'vitest';

/** Text and bytes are sent as they are, undefined is a 404, a function takes over the reply, the rest is JSON. */
export type Answer = (url: URL, request: IncomingMessage) => unknown;

/** A local portal or outlet that answers as the test says. It closes when the test ends. */
export async function startSource(answer: Answer) {
  const calls: string[] = [];
  const server = createServer(async (request, response) => {
    calls.push(request.url!);
    const body = await answer(new URL(request.url!, 'http://127.0.0.1'), request);
    if (typeof body === 'function') body(response);
    else if (body === undefined) response.writeHead(404).end();
    else response.end(typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Paths with their queries, in order. */
    calls,
    callsTo: (part: string) => calls.filter((call) => call.includes(part)),
  };
}

export function status(code: number, headers: Record<string, string> = {}) {
  return (response: ServerResponse) => response.writeHead(code, headers).end();
}
