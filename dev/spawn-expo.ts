import { type ChildProcess, spawn } from 'node:child_process';

/** Runs the Expo CLI in this terminal. The app needs no Expo account, so the CLI stays offline by default. */
export function spawnExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Headless mode skips the download of the React Native DevTools desktop app.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      ...environment,
    },
  });
}
