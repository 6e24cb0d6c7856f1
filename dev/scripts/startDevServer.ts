import { parseArgs } from 'node:util';

import { spawnExpo } from './expoCli';

const { values } = parseArgs({
  options: { port: { type: 'string', default: process.env.PORT ?? '8081' } },
});

console.log(`Browser preview: http://localhost:${values.port}`);
console.log(`Development build: connect to port ${values.port} of this machine.`);

const expo = spawnExpo(['start', 'dev', '--dev-client', '--port', values.port]);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
