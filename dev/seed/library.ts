import { parseLink } from '@forelook/contract';
import { pageFindings, type Findings } from '../../apps/server/src/checks/findings';
import type { ServerServices } from '../../apps/server/src/services';
import { ARTICLES } from '../sample-web/content/articles';
import { BACK_CATALOGUE } from '../sample-web/content/back-catalogue';

export interface ScoredItem {
  url: string;
  linkKey: string;
  findings: Findings;
  thumbnail: Buffer | null;
}

/**
 * Articles and platform items by turns. The query makes each article an item of its own, so that no
 * sample link is a repeat of a seeded check.
 */
const LINKS = BACK_CATALOGUE.flatMap(({ url }, i) => {
  const article = Object.values(ARTICLES)[i];
  return article ? [`${article.url}?edition=1`, url] : [url];
});

/** What seeded histories are made of, read and scored just as a check would be. */
export function scoreLibrary({ reader, scorer, thumbnailer }: ServerServices) {
  const { signal } = new AbortController();
  const scoring = LINKS.map(async (url): Promise<ScoredItem> => {
    const link = parseLink(url);
    const reading = await reader(url, { signal, pictures: false });
    if (!link.ok || reading.kind !== 'page') throw new Error(`${url} is not a sample page.`);
    const { preview } = reading;
    return {
      url,
      linkKey: link.key,
      findings: pageFindings(preview, await scorer.scorePreview(preview, signal), link.host),
      thumbnail: preview.imageUrl ? await thumbnailer(preview.imageUrl, signal) : null,
    };
  });
  return Promise.all(scoring);
}
