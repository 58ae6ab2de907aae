import { parseLink } from '@forelook/contract';
import { ARTICLES } from './content/articles';
import { BACK_CATALOGUE } from './content/back-catalogue';
import { PLATFORM_ITEMS } from './content/platform-items';
import { TROUBLES } from './content/troubles';
import type { Sample } from './sample';

export const SAMPLES = { ...ARTICLES, ...PLATFORM_ITEMS, ...TROUBLES };

/** The pages that score, the worthwhile article first. */
export const SCORABLE_SAMPLES = Object.values({ ...ARTICLES, ...PLATFORM_ITEMS });

/** One name for all of an item's addresses: a platform's aliases, or an article with any query. */
function itemAt(address: string): string | undefined {
  const link = parseLink(address);
  return link.ok ? link.key.replace(/\?.*/, '') : undefined;
}

const ALL: Sample[] = [...Object.values(SAMPLES), ...BACK_CATALOGUE];
const BY_ITEM = new Map(ALL.map((sample) => [itemAt(sample.url), sample]));

export const sampleAt = (address: string) => BY_ITEM.get(itemAt(address));

export const drawingAt = (address: string) =>
  ALL.find(({ picture }) => picture?.url === address)?.picture?.drawing;
