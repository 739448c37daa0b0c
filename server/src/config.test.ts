import { describe, expect, it } from 'vitest';
import { loadConfig } from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/slipwise',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Slipwise <sign-in@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://example.com/api/',
};

describe('loadConfig', () => {
  it('applies defaults to unset and empty variables', () => {
    expect(loadConfig({ ...ENVIRONMENT, PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustedProxyCount: 0,
    });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(loadConfig(ENVIRONMENT).publicUrl).toBe('https://example.com/api');
  });

  it('names every missing variable', () => {
    expect(() => loadConfig({})).toThrow(new RegExp(Object.keys(ENVIRONMENT).join('.*'), 's'));
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/slipwise'],
    ['SMTP_URL', 'smtp.example.com'],
    ['MAIL_FROM', 'Slipwise'],
    ['AUTH_SECRET', 'short'],
    ['PUBLIC_URL', 'example.com'],
    ['PORT', 'http'],
    ['SEARCH_RATE_LIMIT_PER_MINUTE', '0'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });
});
