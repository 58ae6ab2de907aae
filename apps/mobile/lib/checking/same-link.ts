import { type Link, parseLink, REPEAT_WINDOW_MS, type ScoredCheck } from '@forelook/contract';
import { timeOf } from '@/lib/history/check-time';

/** Whether the link in `text` leads to the same item as `link`. */
export function isSameLink(text: string, link: Link): boolean {
  const other = parseLink(text);
  return other.ok && other.key === link.key;
}

/** The check that the server would show again for this link, out of checks given newest first. */
export function findRepeat(link: Link, checks: ScoredCheck[]): ScoredCheck | undefined {
  const since = Date.now() - REPEAT_WINDOW_MS;
  return checks.find((check) => timeOf(check) > since && check.url && isSameLink(check.url, link));
}
