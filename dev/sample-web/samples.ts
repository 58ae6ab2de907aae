import { ARTICLES } from './content/articles';
import { PLATFORM_ITEMS } from './content/platform-items';
import { TROUBLES } from './content/troubles';

/** The pages that score, the worthwhile article first. */
export const SCORABLE_SAMPLES = Object.values({ ...ARTICLES, ...PLATFORM_ITEMS });

export const SAMPLES = { ...ARTICLES, ...PLATFORM_ITEMS, ...TROUBLES };
