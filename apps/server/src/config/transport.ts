import { z } from 'zod';

export const tlsSchema = z.enum(['on', 'off'], 'must be on or off').default('on');

/** Whether traffic to the host stays on this machine. An empty name or a path is a Unix socket. */
function isThisMachine(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1]?|(\/|%2f).*|)$/i.test(host);
}

/** Another host is reached over TLS unless the operator has expressly turned that off. */
export function needsTls(host: string, setting: 'on' | 'off' | undefined): boolean {
  return setting !== 'off' && !isThisMachine(host);
}
