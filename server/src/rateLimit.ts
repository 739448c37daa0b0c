import { and, eq, gt, gte, sql } from 'drizzle-orm';
import type { QueryExecutor } from './db/database.js';
import { rateLimitCounters as counters } from './db/schema/accounts.js';
import { ApiError } from './errors.js';

export interface RateLimit {
  /** Identifies the counter, for example `search:<user id>`. */
  key: string;
  maxEventCount: number;
  windowSeconds: number;
}

function createRateLimitError(limit: RateLimit, expiresAt: Date, now: Date): ApiError {
  const remainingSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
  const retryAfterSeconds = Math.min(remainingSeconds, limit.windowSeconds);
  return new ApiError(
    'rate_limited',
    `Rate limit of ${limit.maxEventCount} per ${limit.windowSeconds} s exceeded`,
    { 'Retry-After': String(retryAfterSeconds) },
  );
}

/** Atomically counts one event, and throws `rate_limited` if it exceeds the limit. */
export async function consumeRateLimit(
  executor: QueryExecutor,
  limit: RateLimit,
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + limit.windowSeconds * 1000);
  const isWindowOpen = gt(counters.expiresAt, now);
  const [counter] = await executor
    .insert(counters)
    .values({ key: limit.key, eventCount: 1, expiresAt })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        eventCount: sql`case when ${isWindowOpen} then ${counters.eventCount} + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then ${counters.expiresAt} else excluded.expires_at end`,
      },
    })
    .returning();
  if (counter && counter.eventCount > limit.maxEventCount) {
    throw createRateLimitError(limit, counter.expiresAt, now);
  }
}

/** Throws `rate_limited` if the limit is exhausted, without counting an event. */
export async function checkRateLimit(
  executor: QueryExecutor,
  limit: RateLimit,
  now: Date,
): Promise<void> {
  const [exhaustedCounter] = await executor
    .select()
    .from(counters)
    .where(
      and(
        eq(counters.key, limit.key),
        gte(counters.eventCount, limit.maxEventCount),
        gt(counters.expiresAt, now),
      ),
    );
  if (exhaustedCounter) throw createRateLimitError(limit, exhaustedCounter.expiresAt, now);
}

/** Reverts one `consumeRateLimit` call whose operation failed. */
export async function refundRateLimit(executor: QueryExecutor, limit: RateLimit): Promise<void> {
  const hasKey = eq(counters.key, limit.key);
  await executor
    .update(counters)
    .set({ eventCount: sql`${counters.eventCount} - 1` })
    .where(hasKey);
  await executor.delete(counters).where(and(hasKey, eq(counters.eventCount, 0)));
}
