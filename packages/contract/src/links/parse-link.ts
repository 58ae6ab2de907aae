import type { SourceType } from '../check';
import { MAX_URL_LENGTH } from '../limits';
import { findLink } from './find-link';
import { linkKey } from './link-key';
import { hostOf, sourceTypeOf } from './platforms';
import { isPublicHost } from './public-host';

export interface Link {
  /** The user's own link, tracking parameters and all. */
  url: string;
  host: string;
  sourceType: SourceType;
  /** What the 24-hour repeat rule compares. */
  key: string;
}

export type LinkError = 'no_link' | 'invalid_url' | 'too_long' | 'not_public';
type ParsedLink = ({ ok: true } & Link) | { ok: false; error: LinkError };

/** An http or https address without a user name or password, or null. */
export function toWebUrl(address: string, base?: string): URL | null {
  try {
    const url = new URL(address, base);
    return /^https?:$/.test(url.protocol) && !url.username && !url.password ? url : null;
  } catch {
    return null;
  }
}

/** Reads the first link out of typed, pasted or shared text. */
export function parseLink(text: string): ParsedLink {
  const found = findLink(text);
  if ('error' in found) return { ok: false, error: found.error };

  const url = toWebUrl(found.link);
  const length = Math.max(found.link.length, url?.href.length ?? 0);
  if (length > MAX_URL_LENGTH) return { ok: false, error: 'too_long' };
  if (!url || /^\.|\.\./.test(url.hostname)) return { ok: false, error: 'invalid_url' };
  if (!isPublicHost(url.hostname)) return { ok: false, error: 'not_public' };
  return {
    ok: true,
    url: url.href,
    host: hostOf(url),
    sourceType: sourceTypeOf(url),
    key: linkKey(url),
  };
}
