import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

import { spawnExpo } from '../../dev/scripts/expoCli';

const OUTPUT_DIRECTORY = join(__dirname, '../../dev/dist-web');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript; charset=utf-8',
};

async function exportPreview() {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist-web', 'dev'];
  const [exitCode] = await once(spawnExpo(args, ['ignore', 'ignore', 'inherit']), 'exit');
  if (exitCode !== 0) throw new Error(`expo export must exit with 0, received ${exitCode}`);
}

/**
 * Exports the dev entry and serves it on loopback until the process exits. `PREVIEW_URL` names a
 * running preview to use instead, and `PREVIEW_REUSE=1` serves the previous export.
 */
export async function startPreview(): Promise<string> {
  if (process.env.PREVIEW_URL) return process.env.PREVIEW_URL;
  if (!process.env.PREVIEW_REUSE) await exportPreview();

  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === '/favicon.ico') return response.writeHead(204).end();
    const filePath = join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const body = await readFile(filePath).catch(() => null);
    response.writeHead(body ? 200 : 404, {
      'content-type': CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream',
    });
    response.end(body);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
