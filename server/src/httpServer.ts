import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { AppEnv } from './dependencies.js';

// A percent-encoded Chinese character takes 9 bytes, so Node's default of 16 KB would refuse a
// search for a long passage.
const MAX_HEADER_BYTE_COUNT = 256 * 1024;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: Hono<AppEnv>,
  { host, port }: { host: string; port: number },
): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer(
    // The keep-alive timeout exceeds the 60 s for which load balancers reuse an idle connection.
    { maxHeaderSize: MAX_HEADER_BYTE_COUNT, keepAliveTimeout: 65_000 },
    (request, response) => {
      response.on('finish', () => {
        if (!server.listening) request.socket.end();
      });
      void handleRequest(request, response);
    },
  );
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const timer = setTimeout(() => {
        server.closeAllConnections();
      }, SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
