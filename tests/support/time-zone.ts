import { runInThisContext } from 'node:vm';

/** Runs `callback` with the process in `timeZone`. */
export async function runInTimeZone(timeZone: string, callback: () => Promise<void>): Promise<void> {
  // Jest gives each test file a copy of `process.env`, and `Date` follows only the original.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const previousTimeZone = environment.TZ;
  environment.TZ = timeZone;
  try {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    await callback();
  } finally {
    environment.TZ = previousTimeZone;
  }
}
