import { existsSync } from 'node:fs';
import path from 'node:path';

export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8190);
export const API_PORT = Number(process.env.E2E_API_PORT ?? 3190);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the address of the tests' own database, beside the one that `DATABASE_URL` names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/slipwise');
  url.pathname += '_e2e';
  return url.href;
}

export function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
      .find(existsSync);
  if (chromiumPath === undefined)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return chromiumPath;
}
