import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** For values few enough to be guessed: without the secret, the hash gives nothing away. */
export function keyedHash({ AUTH_SECRET }: Settings, ...parts: string[]): string {
  return createHmac('sha256', AUTH_SECRET).update(JSON.stringify(parts)).digest('base64url');
}
