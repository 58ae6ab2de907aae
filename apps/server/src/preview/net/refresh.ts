/** A longer wait means that the page is there to be read first. */
const MAX_REFRESH_SECONDS = 10;
const REFRESH = /^\s*(\d+)(?:\.\d*)?[\s;,]+(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|(.*))/is;

/** Where a `Refresh` header or meta tag forwards to. Null if it waits long or only reloads. */
export function refreshTarget(content: string, pageUrl: string): URL | null {
  const [, seconds, doubleQuoted, singleQuoted, bare] = REFRESH.exec(content) ?? [];
  const address = doubleQuoted ?? singleQuoted ?? bare;
  if (!address || Number(seconds) > MAX_REFRESH_SECONDS) return null;
  const target = URL.parse(address, pageUrl);
  return target && withoutAnchor(target.href) !== withoutAnchor(pageUrl) ? target : null;
}

function withoutAnchor(url: string): string {
  return url.replace(/#.*/, '');
}
