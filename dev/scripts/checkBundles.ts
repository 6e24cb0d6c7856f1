import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTECODE_BYTES = 6_400_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

for (const platform of ['android', 'ios']) {
  const directory = join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert.ok(bundleName, `${directory} must contain Hermes bytecode; run "npm run export" first`);
  const bundlePath = join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.ok(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `${bundlePath}.map must name sources relative to the project root`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `the ${platform} bundle must contain no development code`,
  );

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `the ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
  );
}
