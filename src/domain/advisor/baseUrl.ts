type BaseUrlResult =
  | { status: 'valid'; baseUrl: string; hostname: string }
  | { status: 'invalid' | 'insecure' | 'hasExtraParts' };

// A leading zero would make the operating system read an octet as octal.
const IPV4_PATTERN = /^(0|[1-9]\d{0,2})(\.(0|[1-9]\d{0,2})){3}$/;
const LOCAL_IPV6_PATTERN = /^\[(::1|f[cd][\da-f]{2}:[\da-f:]*)\]$/;
const LOCAL_NAME_PATTERN = /^[a-z][\w-]*$|\.(local|ts\.net)$/;

/** True for loopback, private and Tailscale addresses, `.local` names and unqualified names. */
export function isLocalHostname(hostname: string): boolean {
  if (!IPV4_PATTERN.test(hostname)) {
    return LOCAL_NAME_PATTERN.test(hostname) || LOCAL_IPV6_PATTERN.test(hostname);
  }
  const [first = 0, second = 0] = hostname.split('.').map(Number);
  return (
    first === 10 ||
    first === 127 ||
    (first === 100 && second >= 64 && second <= 127) ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168)
  );
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Normalizes a typed server address. Plain `http:` is valid for local hosts only. */
export function parseBaseUrl(text: string): BaseUrlResult {
  const address = text.trim();
  // Expo's URL does not convert names to punycode, so consent could show a look-alike hostname.
  if (!/^[!-~]+$/.test(address)) return { status: 'invalid' };

  const hasScheme = address.includes('://');
  const url = parseUrl(hasScheme ? address : `http://${address}`);
  if (!url || !/^https?:$/.test(url.protocol) || !/^[\w.:[\]-]+$/.test(url.hostname)) {
    return { status: 'invalid' };
  }
  if (url.username || url.password || url.search || url.hash) return { status: 'hasExtraParts' };

  const hostname = url.hostname.toLowerCase();
  const isLocal = isLocalHostname(hostname);
  const protocol = hasScheme || isLocal ? url.protocol : 'https:';
  if (protocol === 'http:' && !isLocal) return { status: 'insecure' };

  const path = url.pathname.replace(/(\/chat\/completions)?\/*$/, '') || (isLocal ? '/v1' : '');
  return { status: 'valid', baseUrl: `${protocol}//${url.host.toLowerCase()}${path}`, hostname };
}

export function getOrigin(baseUrl: string): string {
  return new URL(baseUrl).origin;
}
