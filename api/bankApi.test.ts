import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createBankApi } from './bankApi';

const servers: Server[] = [];

/** Starts a loopback server that gives every request the same response. */
async function startServer(status = 200, body = '[]') {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    response.writeHead(status, { Connection: 'close' }).end(body);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { server, url, requests, bankApi: createBankApi(url, () => Promise.resolve('secret')) };
}

afterEach(() => {
  for (const server of servers.splice(0)) server.close();
});

test('sends the token to the API', async () => {
  const { bankApi, requests } = await startServer();

  await bankApi.searchQuestions({ q: 'x' });

  expect(requests[0].headers.authorization).toBe('Bearer secret');
});

test('sends the token when apiUrl is not in canonical form', async () => {
  const { url, requests } = await startServer();
  const bankApi = createBankApi(url.toUpperCase(), () => Promise.resolve('secret'));

  await bankApi.searchQuestions({ q: 'x' });

  expect(requests[0].headers.authorization).toBe('Bearer secret');
});

test('does not send the token to another origin', async () => {
  const { bankApi } = await startServer();
  const otherOrigin = await startServer();

  await bankApi.downloadFile(`${otherOrigin.url}/figure.png`);

  expect(otherOrigin.requests[0].headers).not.toHaveProperty('authorization');
});

test.each([
  ['unchanged', 'a+b=3&c#d 50%', 'a+b=3&c#d 50%'],
  ['cut to 800 whole characters', `${'题'.repeat(799)}𠮷𠮷`, `${'题'.repeat(799)}𠮷`],
])('the search text arrives %s', async (_description, q, expectedText) => {
  const { bankApi, requests, url } = await startServer();

  await bankApi.searchQuestions({ q });

  expect(new URL(requests[0].url ?? '', url).searchParams.get('q')).toBe(expectedText);
});

test.each([
  [400, '{"error":{"code":"invalid_code"}}', 'invalid_code'],
  [401, '', 'unauthorized'],
  [429, '{"error":{"code":"rate_limited"}}', 'rate_limited'],
  [500, '{"error":{"code":"internal_error"}}', 'server_error'],
  [502, '<html>Bad Gateway</html>', 'server_error'],
])('status %i with body %p rejects with code %s', async (status, body, code) => {
  const { bankApi } = await startServer(status, body);

  await expect(bankApi.verifyCode('lin@example.com', '123456')).rejects.toMatchObject({ code });
});

test('a dropped connection rejects with code offline', async () => {
  const { bankApi, server } = await startServer();
  server.on('connection', (socket) => socket.destroy());

  await expect(bankApi.searchQuestions({ q: 'x' })).rejects.toMatchObject({ code: 'offline' });
});
