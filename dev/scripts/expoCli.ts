import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/** Runs the Expo CLI with no telemetry and no request to Expo's servers. */
export function spawnExpo(args: string[], stdio: StdioOptions = 'inherit'): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Headless mode skips Bonjour and the download of the DevTools shell.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
    },
  });
}
