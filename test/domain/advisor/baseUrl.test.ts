import { parseBaseUrl } from '@/domain/advisor/baseUrl';

describe('parseBaseUrl', () => {
  it.each([
    ['http://192.168.1.20:11434', 'http://192.168.1.20:11434/v1'],
    [' 192.168.1.20:1234/ ', 'http://192.168.1.20:1234/v1'],
    ['HTTP://Desk.Local:11434/v1/', 'http://desk.local:11434/v1'],
    ['desk:8080/v1/chat/completions', 'http://desk:8080/v1'],
    ['http://localhost:1234', 'http://localhost:1234/v1'],
    ['http://10.0.0.2/api', 'http://10.0.0.2/api'],
    ['http://172.31.0.2', 'http://172.31.0.2/v1'],
    ['http://100.64.0.2', 'http://100.64.0.2/v1'],
    ['http://desk.tail1.ts.net', 'http://desk.tail1.ts.net/v1'],
    ['http://[fd12::1]:8080', 'http://[fd12::1]:8080/v1'],
    ['example.com/v1', 'https://example.com/v1'],
    ['https://example.com', 'https://example.com'],
  ])('normalizes %s', (text, expectedBaseUrl) => {
    expect(parseBaseUrl(text)).toMatchObject({ status: 'valid', baseUrl: expectedBaseUrl });
  });

  it.each([
    'http://example.com/v1',
    'http://203.0.113.5',
    'http://172.32.0.1',
    'http://100.128.0.1',
    'http://192.168.1.1.example.com',
    'http://desk.local.example.com',
    'http://3405803781',
    'http://[2001:db8::1]',
  ])('refuses plain http to %s', (text) => {
    expect(parseBaseUrl(text)).toEqual({ status: 'insecure' });
  });

  it.each(['', 'my server', 'ftp://desk.local', 'https://', 'https://exаmple.com'])(
    'refuses "%s" as invalid',
    (text) => {
      expect(parseBaseUrl(text)).toEqual({ status: 'invalid' });
    },
  );

  it.each(['https://user:secret@example.com', 'https://example.com/v1?key=secret'])(
    'refuses %s, which would store a secret outside the keychain',
    (text) => {
      expect(parseBaseUrl(text)).toEqual({ status: 'hasExtraParts' });
    },
  );
});
