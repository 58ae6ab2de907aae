import { foldForSearch, platformOf, type ScoredCheck, toWebUrl } from '@forelook/contract';
import { onceEach } from '@/lib/stores/once-each';

export interface TrackRecord {
  regrets: number;
  total: number;
}

const ENOUGH_REFLECTIONS = 3;

/** The site. A platform is too mixed to judge as one, so there it is the channel or author. */
const sourceOf = onceEach(({ host, author }: ScoredCheck): string | null => {
  const site = host && toWebUrl(`https://${host}`);
  if (!site) return null;
  const platform = platformOf(site);
  if (!platform) return host.replace(/^(m|mobile|amp)\.(?=.+\.)/, '');
  return author ? `${platform.name} ${foldForSearch(author)}` : null;
});

export function trackRecordOf(check: ScoredCheck, checks: ScoredCheck[]): TrackRecord | null {
  const source = sourceOf(check);
  if (!source) return null;
  const others = checks.filter(
    (other) => other.reflection && other.id !== check.id && sourceOf(other) === source,
  );
  if (others.length < ENOUGH_REFLECTIONS) return null;
  const regrets = others.filter(({ reflection }) => reflection?.feeling === 'regret');
  return { regrets: regrets.length, total: others.length };
}
