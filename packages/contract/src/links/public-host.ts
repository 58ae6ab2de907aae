import ipaddr from 'ipaddr.js';

/** Endings of names that only resolve inside a machine, a home or an office. */
export const LOCAL_DOMAINS = [
  'localhost',
  'localdomain',
  'local',
  'internal',
  'intranet',
  'private',
  'lan',
  'home',
  'corp',
  'arpa',
  'test',
  'onion',
];

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Whether an IPv4 or IPv6 address is reachable across the internet. Anything else is not. */
export function isPublicAddress(ip: string): boolean {
  if (!ipaddr.isValid(ip)) return false;
  const address = ipaddr.parse(ip);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** Judges a URL's host by its spelling. The server also checks what a name resolves to. */
export function isPublicHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(host)) return isPublicAddress(host);
  const lastDot = host.lastIndexOf('.');
  return lastDot > 0 && !LOCAL_DOMAINS.includes(host.slice(lastDot + 1));
}
