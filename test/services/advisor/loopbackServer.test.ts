import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { collectReply } from '@/services/advisor/collectReply';
import { createChatCompletionsClient } from '@/services/advisor/createChatCompletionsClient';

import { formatCompleteReply, formatTokenEvent } from '../../../dev/advisor/scriptedResponses';
import { FakeClock } from '../../../dev/fakes/FakeClock';

let server: Server;

async function sendToServer(listener: RequestListener, onText?: (text: string) => void) {
  server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createChatCompletionsClient(
    { http: { fetch }, clock: new FakeClock('2027-01-04') },
    { baseUrl, model: 'test-model', apiKey: null },
  );
  const { signal } = new AbortController();
  return collectReply(client.send('', [{ role: 'user', text: 'Hi' }], signal), onText);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('the client on a real socket', () => {
  it('completes at [DONE] although the server keeps the connection open', async () => {
    const reply = await sendToServer((_request, response) => {
      response.write(formatCompleteReply('250 µg logged').join(''));
    });
    expect(reply).toBe('250 µg logged');
  });

  it('does not follow a redirect', async () => {
    const requestedPaths: unknown[] = [];
    const result = sendToServer((request, response) => {
      requestedPaths.push(request.url);
      response.writeHead(307, { location: '/other' }).end();
    });
    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    expect(requestedPaths).toEqual(['/v1/chat/completions']);
  });

  it('reports a connection that closes during the reply', async () => {
    const result = sendToServer(
      (_request, response) => response.write(formatTokenEvent('Half')),
      () => server.closeAllConnections(),
    );
    await expect(result).rejects.toMatchObject({ code: 'connectionLost' });
  });
});
