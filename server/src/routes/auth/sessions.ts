import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.js';
import { sessions, users } from '../../db/schema/accounts.js';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export type Session = typeof sessions.$inferSelect;

export interface SignInResult {
  token: string;
  user: typeof users.$inferSelect;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Issues a token for `email`, creating the user at their first sign-in. */
export async function createSession(
  executor: QueryExecutor,
  email: string,
  now: Date,
): Promise<SignInResult> {
  const [user] = await executor
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error('The upsert into users returned no row');

  const token = randomBytes(32).toString('base64url');
  await executor.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
  });
  return { token, user };
}

export async function findSession(
  executor: QueryExecutor,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const [session] = await executor
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, now)));
  return session;
}

export async function revokeSession(executor: QueryExecutor, session: Session): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}
