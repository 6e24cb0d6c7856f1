import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/** No telemetry and no request to Expo's servers. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Headless mode skips Bonjour and the download of the DevTools shell.
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
};

export function spawnExpo(args: string[], stdio: StdioOptions = 'inherit'): ChildProcess {
  const cliPath = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], { stdio, env: EXPO_ENVIRONMENT });
}
