import { createHmac } from 'node:crypto';
import type { AppConfig } from '../../config.js';
import type { RateLimit } from '../../rateLimit.js';

export const MAX_ATTEMPTS_PER_CODE = 5;

const HOUR_SECONDS = 60 * 60;

/** A keyed hash, for values with too few possibilities for a plain hash to conceal them. */
export function computeHmac(config: AppConfig, value: string): string {
  return createHmac('sha256', config.authSecret).update(value).digest('base64url');
}

/** The limits on one sign-in request. Counter keys contain neither the email nor the IP address. */
export function getSignInLimits(config: AppConfig, email: string, clientAddress: string) {
  const emailHash = computeHmac(config, email);
  const addressHash = computeHmac(config, clientAddress);
  return {
    resendInterval: { key: `resend:${emailHash}`, maxEventCount: 1, windowSeconds: 60 },
    codesPerEmail: { key: `codes:${emailHash}`, maxEventCount: 5, windowSeconds: HOUR_SECONDS },
    failuresPerEmail: {
      key: `failures:${emailHash}`,
      maxEventCount: 20,
      windowSeconds: 24 * HOUR_SECONDS,
    },
    codesPerIp: {
      key: `ip-codes:${addressHash}`,
      maxEventCount: config.codeRateLimitPerIpPerHour,
      windowSeconds: HOUR_SECONDS,
    },
    attemptsPerIp: {
      key: `ip-attempts:${addressHash}`,
      maxEventCount: config.codeRateLimitPerIpPerHour * MAX_ATTEMPTS_PER_CODE,
      windowSeconds: HOUR_SECONDS,
    },
  } satisfies Record<string, RateLimit>;
}
