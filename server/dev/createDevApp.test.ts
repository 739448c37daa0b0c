import { IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import { expect, it } from 'vitest';
import { setUpServer } from '../test/harness.js';
import { createUniqueEmail } from '../test/TestServer.js';
import { createDevApp } from './createDevApp.js';

const server = setUpServer();
const app = createDevApp(server.dependencies, server.mailer);

function sendRequest(path: string, remoteAddress: string) {
  const socket = Object.defineProperty(new Socket(), 'remoteAddress', { value: remoteAddress });
  return app.request(path, {}, { incoming: new IncomingMessage(socket) });
}

it('serves the latest code to a loopback client', async () => {
  const email = createUniqueEmail();
  const code = await server.requestCode(email);

  const response = await sendRequest(`/dev/sign-in-code?email=${email}`, '::ffff:127.0.0.1');

  expect(await response.json()).toEqual({ code });
});

it('serves no code to another client', async () => {
  const response = await sendRequest('/dev/sign-in-code?email=a@example.com', '192.0.2.1');

  expect(response.status).toBe(403);
});

it('lets the browser preview read Retry-After', async () => {
  const response = await sendRequest('/health', '127.0.0.1');

  expect(response.headers.get('Access-Control-Expose-Headers')).toContain('Retry-After');
});
