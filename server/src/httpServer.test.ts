import { EventEmitter, once } from 'node:events';
import { Hono } from 'hono';
import { expect, it } from 'vitest';
import type { AppEnv } from './dependencies.js';
import { startHttpServer } from './httpServer.js';

it('finishes a request in progress before closing', async () => {
  const events = new EventEmitter();
  const app = new Hono<AppEnv>();
  app.get('/', async (context) => {
    events.emit('requestReceived');
    await once(events, 'closeStarted');
    return context.text('finished');
  });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const pendingResponse = fetch(`http://127.0.0.1:${server.port}`);
  await once(events, 'requestReceived');

  const pendingClose = server.close();
  events.emit('closeStarted');

  expect(await (await pendingResponse).text()).toBe('finished');
  await pendingClose;
});
