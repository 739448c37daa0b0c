import { randomInt, timingSafeEqual } from 'node:crypto';
import { and, eq, gt, lt } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { getErrorCode, getErrorMessage } from '../../db/databaseErrors.js';
import { signInCodes } from '../../db/schema/accounts.js';
import type { AppDependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { checkRateLimit, consumeRateLimit, refundRateLimit } from '../../rateLimit.js';
import { createSession, type SignInResult } from './sessions.js';
import { computeHmac, getSignInLimits, MAX_ATTEMPTS_PER_CODE } from './signInLimits.js';

const CODE_LIFETIME_MINUTES = 10;

/** Emails a new code. It never reads `users`, so known and unknown addresses behave alike. */
export async function sendSignInCode(
  { config, database, mailer, clock, logger }: AppDependencies,
  request: { email: string; clientAddress: string; requestId: string },
): Promise<void> {
  const { email, clientAddress, requestId } = request;
  const now = clock.getCurrentTime();
  const limits = getSignInLimits(config, email, clientAddress);
  // One transaction, so that a request which one limit refuses counts against no other.
  await runTransaction(database, async (transaction) => {
    await checkRateLimit(transaction, limits.failuresPerEmail, now);
    await consumeRateLimit(transaction, limits.codesPerEmail, now);
    await consumeRateLimit(transaction, limits.resendInterval, now);
    await consumeRateLimit(transaction, limits.codesPerIp, now);
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.sendSignInCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  } catch (error) {
    // The SMTP server's reply can quote the recipient and the message.
    const reason = getErrorMessage(error).replaceAll(email, '[email]').replaceAll(code, '[code]');
    logger.error({ requestId, errorCode: getErrorCode(error), reason }, 'mail delivery failed');
    await refundRateLimit(database, limits.codesPerEmail);
    await refundRateLimit(database, limits.resendInterval);
    throw new ApiError('mail_failed', 'The SMTP server did not accept the message');
  }

  // Stored after delivery, so that a failed resend leaves the previous code valid.
  const values = {
    codeHash: computeHmac(config, `${email}:${code}`),
    failedAttemptCount: 0,
    expiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/** Exchanges a code for a token. Returns undefined if the code is wrong, expired or used. */
export async function redeemSignInCode(
  { config, database, clock }: AppDependencies,
  { email, code, clientAddress }: { email: string; code: string; clientAddress: string },
): Promise<SignInResult | undefined> {
  const now = clock.getCurrentTime();
  const limits = getSignInLimits(config, email, clientAddress);
  await consumeRateLimit(database, limits.attemptsPerIp, now);

  return runTransaction(database, async (transaction) => {
    const hasEmail = eq(signInCodes.email, email);
    const hasAttemptsLeft = lt(signInCodes.failedAttemptCount, MAX_ATTEMPTS_PER_CODE);
    // The row lock serializes concurrent attempts, across instances too.
    const [storedCode] = await transaction
      .select()
      .from(signInCodes)
      .where(and(hasEmail, hasAttemptsLeft, gt(signInCodes.expiresAt, now)))
      .for('update');
    await checkRateLimit(transaction, limits.failuresPerEmail, now);
    if (!storedCode) return undefined;

    const codeHash = computeHmac(config, `${email}:${code}`);
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      await transaction.delete(signInCodes).where(hasEmail);
      return createSession(transaction, email, now);
    }

    await transaction
      .update(signInCodes)
      .set({ failedAttemptCount: storedCode.failedAttemptCount + 1 })
      .where(hasEmail);
    await consumeRateLimit(transaction, limits.failuresPerEmail, now);
    return undefined;
  });
}
