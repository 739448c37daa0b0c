import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`; only the real one sets the time zone. */
const processEnv = runInThisContext('process.env') as NodeJS.ProcessEnv;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string): void {
  processEnv.TZ = timeZone;
}

export function restoreTimeZone(): void {
  setTimeZone(initialTimeZone);
}
