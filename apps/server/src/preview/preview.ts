import type { SourceType } from '@forelook/contract';

/** Counts from the main text, except where a field says that it covers the page. */
export interface PageStructure {
  paragraphs: number;
  headings: number;
  listItems: number;
  codeBlocks: number;
  tables: number;
  images: number;
  /** Links to other sites, shops and social platforms aside. */
  references: number;
  shopLinks: number;
  /** Advertising slots on the whole page. */
  adSlots: number;
  /** Media on the page starts by itself. */
  autoplay: boolean;
  /** The page ends in infinite scroll or a feed of sponsored stories. */
  endlessFeed: boolean;
  /** The item is a slideshow or picture gallery. */
  gallery: boolean;
  /** What the page declares itself to be in schema.org terms, such as Recipe or NewsArticle. */
  declaredTypes: string[];
}

/** All that is known of an item before it is scored. */
export interface Preview {
  sourceType: SourceType;
  /** The headline without the site's name, or a post's text. */
  title: string;
  /** The final page's host, without `www.`. */
  host?: string;
  description?: string;
  imageUrl?: string;
  author?: string;
  durationSeconds?: number;
  live?: boolean;
  /** The main text, one block a line. It may be capped; `words` counts the whole. */
  text?: string;
  words?: number;
  paywalled?: boolean;
  structure?: PageStructure;
}

/** What a response says of its item. The address decides the rest. */
export type Content = Omit<Preview, 'sourceType' | 'host'>;

export type Reading =
  { kind: 'page'; preview: Preview } | { kind: 'picture'; host: string; bytes: Buffer };

export interface ReadOptions {
  signal: AbortSignal;
  /** When false, a direct link to a picture fails as `plus_required` before it is downloaded. */
  pictures: boolean;
}

/** Rejects with a `CheckFailure`, or with the signal's reason once that aborts. */
export type PreviewReader = (url: string, options: ReadOptions) => Promise<Reading>;
