import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import escape from 'escape-html';
import type { LoopbackPage } from '../../apps/server/test/support/loopback-web';
import { mosaic } from './art/mosaic';
import type { Drawing } from './art/shapes';

export interface Sample {
  url: string;
  page: LoopbackPage;
  /** What the platform's oEmbed address says about it. */
  oEmbed?: Record<string, string | number>;
  picture?: { url: string; drawing: Drawing };
}

interface ScorableSample extends Sample {
  title: string;
  page: string;
}

interface Item {
  url: string;
  title: string;
  /** The publication, channel or account. */
  by: string;
  description?: string;
  drawing?: Drawing;
}

interface Article extends Item {
  /** A file in content/texts. */
  text: string;
  language?: 'en' | 'ar';
  paywalled?: boolean;
  /** Advertisements between the paragraphs, a clip that starts by itself, and a feed at the end. */
  cluttered?: boolean;
}

const AD = '<div class="ad-slot advertisement">Advertisement</div>';
const FEED = '<video autoplay muted></video><div class="infinite-scroll">Sponsored stories</div>';

function pictureOf({ url, title, drawing = mosaic(title) }: Item) {
  return { url: `https://pictures.forelook.example/${hash('sha1', url)}.jpg`, drawing };
}

function headOf(item: Item): string {
  const tags = { title: item.title, description: item.description, image: pictureOf(item).url };
  const metas = Object.entries(tags).map(([name, content = '']) => {
    return `<meta property="og:${name}" content="${escape(content)}">`;
  });
  return `<meta charset="utf-8"><title>${escape(item.title)}</title>${metas.join('')}`;
}

export function article(item: Article): ScorableSample {
  const { url, title, by, language = 'en', paywalled = false, cluttered = false } = item;
  const text = readFileSync(new URL(`content/texts/${item.text}`, import.meta.url), 'utf8');
  const facts = { '@type': 'Article', headline: title, isAccessibleForFree: !paywalled };
  const page = `<!doctype html><html lang="${language}">
    <head>${headOf(item)}
      <meta property="og:site_name" content="${escape(by)}">
      <script type="application/ld+json">${JSON.stringify(facts)}</script>
    </head>
    <body dir="auto">
      <nav><a href="/">${escape(by)}</a></nav>
      <article>
        <h1>${escape(title)}</h1>
        ${cluttered ? text.replaceAll('</p>', `</p>${AD}`) : text}
      </article>
      ${cluttered ? FEED : ''}
    </body></html>`;
  return { url, title, page, picture: pictureOf(item) };
}

export function video(item: Item & { seconds: number }): ScorableSample {
  const { url, title, by, seconds } = item;
  const picture = pictureOf(item);
  const page = `<!doctype html><html lang="en"><head>${headOf(item)}</head>
    <body><div itemscope itemtype="http://schema.org/VideoObject">
      <meta itemprop="duration" content="PT${Math.floor(seconds / 60)}M${seconds % 60}S">
    </div></body></html>`;
  const oEmbed = { type: 'video', title, author_name: by, thumbnail_url: picture.url };
  return { url, title, page, picture, oEmbed };
}

/** As on most platforms, the page's title names the account and its description is the post. */
export function post(item: Item): ScorableSample {
  const { url, title, by } = item;
  const head = headOf({ ...item, title: by, description: title });
  const page = `<!doctype html><html lang="en"><head>${head}</head><body></body></html>`;
  const html = `<blockquote><p>${escape(title)}</p></blockquote>`;
  return {
    url,
    title,
    page,
    picture: pictureOf(item),
    oEmbed: { type: 'rich', author_name: by, html },
  };
}
