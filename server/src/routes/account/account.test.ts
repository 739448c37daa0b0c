import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readError, setUpServer } from '../../../test/harness.js';
import { createUniqueEmail } from '../../../test/TestServer.js';
import { signInCodes, users } from '../../db/schema/accounts.js';

const server = setUpServer();

const deleteAccount = (token?: string) =>
  server.sendRequest('/account', { method: 'DELETE', token });
const getSearchStatus = async (token: string) =>
  (await server.sendRequest('/questions/search?q=triangle', { token })).status;

describe('DELETE /account', () => {
  it('requires a token', async () => {
    expect(await readError(await deleteAccount())).toEqual({ status: 401, code: 'unauthorized' });
  });

  it('removes the user and their pending code', async () => {
    const email = createUniqueEmail();
    const token = await server.signIn(email);
    server.clock.advanceSeconds(60);
    await server.requestCode(email);

    expect((await deleteAccount(token)).status).toBe(204);

    expect(await server.database.$count(users, eq(users.email, email))).toBe(0);
    expect(await server.database.$count(signInCodes, eq(signInCodes.email, email))).toBe(0);
  });

  it("revokes the tokens of the user's other devices", async () => {
    const email = createUniqueEmail();
    const phoneToken = await server.signIn(email);
    server.clock.advanceSeconds(60);
    const tabletToken = await server.signIn(email);

    await deleteAccount(phoneToken);

    expect(await getSearchStatus(tabletToken)).toBe(401);
  });

  it('leaves other users signed in', async () => {
    const otherToken = await server.signIn();

    await deleteAccount(await server.signIn());

    expect(await getSearchStatus(otherToken)).toBe(200);
  });
});
