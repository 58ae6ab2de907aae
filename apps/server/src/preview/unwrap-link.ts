import { hostOf, toWebUrl } from '@forelook/contract';

/** Pages that only count a click or warn about leaving, by host and path. */
const WRAPPERS: [address: RegExp, ...params: string[]][] = [
  [/^google\.[a-z.]{2,6}\/url$/, 'q', 'url'],
  [/^lm?\.(?:facebook|instagram|threads|messenger)\.(?:com|net)\//, 'u'],
  [/^youtube\.com\/redirect$/, 'q'],
  [/^out\.reddit\.com\//, 'url'],
  [/^linkedin\.com\/(?:redir|safety)\//, 'url'],
  [/^[^/]+\.safelinks\.protection\.outlook\.com\//, 'url'],
];
const AMP_CACHE = /^(?:google\.[a-z.]{2,6}\/amp|[^/]+\.cdn\.ampproject\.org\/[cv])\/s\/(.+)/;

/** The address that a wrapped link stands for, or the link itself. */
export function unwrapLink(url: URL): URL {
  const address = hostOf(url) + url.pathname;
  const cached = AMP_CACHE.exec(address)?.[1];
  const [, ...params] = WRAPPERS.find(([pattern]) => pattern.test(address)) ?? [];
  const target = cached
    ? `https://${cached}${url.search}`
    : params.map((name) => url.searchParams.get(name)).find(Boolean);
  return (target && toWebUrl(target)) || url;
}
