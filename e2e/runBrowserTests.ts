import { spawn } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { startPreview } from './support/startPreview';

/** Runs the `*.e2e.ts` files whose name contains one of `nameFilters`, or all of them. */
async function runBrowserTests(nameFilters: string[]) {
  const filePaths = readdirSync(__dirname)
    .filter((name) => name.endsWith('.e2e.ts'))
    .filter((name) => nameFilters.length === 0 || nameFilters.some((text) => name.includes(text)))
    .map((name) => join(__dirname, name));
  const args = ['--import=tsx', '--test', '--test-concurrency=2', '--test-reporter=spec'];
  spawn(process.execPath, [...args, ...filePaths], {
    stdio: 'inherit',
    env: { ...process.env, PREVIEW_URL: await startPreview() },
  }).on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

void runBrowserTests(process.argv.slice(2));
