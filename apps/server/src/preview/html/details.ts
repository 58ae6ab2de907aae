import { toWebUrl } from '@forelook/contract';
import { cleanLine, MAX_TEXT_LENGTH } from '../text';
import type { Page } from './page';

const ISO_DURATION = /^P(?:0Y)?(?:0M)?(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?$/i;
const CLOCK_DURATION = /^()(?:(?:(\d+):)?(\d+):)?([\d.]+)$/;
const AUTHOR_TAGS = ['author', 'article:author', 'citation_author', 'dc.creator', 'parsely-author'];
const BYLINE =
  /^(?:(?:Written|Posted) )?[Bb]y:? (\p{Lu}[\p{L}.'’-]*(?: \p{Lu}[\p{L}.'’-]*){1,2})(?:$|,| [-–|·•/@]| on | and )/u;
const PAYWALL_PROMPTS = [
  /(?:subscribe|sign in|log in|register|upgrade)[^.]{0,40} to (?:continue|keep) reading/i,
  /to (?:continue reading|read the full)[^.]{0,40} (?:subscribe|sign in|log in)/i,
  /this (?:post|article|story|content) is [a-z ]{0,20}(?:for|to) [a-z ]{0,12}(?:subscribers|members)/i,
  /subscribe to (?:read|unlock)|member-only story|^\s*to read the full \w+\s*$/i,
  /réservée? aux abonnés|exclusivo para (?:suscriptores|assinantes)/i,
];
/** A prompt to subscribe under more text than this has cut nothing off. */
const MAX_TEASER_WORDS = 600;
const MAX_PROMPT_WORDS = 40;

/** Reads `PT87M22S`, `1:27:22` and `5242`. Live streams say 0, which is no duration. */
export function secondsOf(duration: string): number | undefined {
  const [, ...parts] = ISO_DURATION.exec(duration) ?? CLOCK_DURATION.exec(duration) ?? [];
  const seconds = [86_400, 3600, 60, 1].reduce(
    (sum, unit, at) => sum + unit * Number(parts[at] ?? 0),
    0,
  );
  return seconds >= 1 && seconds < 2 ** 31 ? Math.round(seconds) : undefined;
}

export function durationOf({ tags, linked }: Page): number | undefined {
  const tagged = tags.meta(
    'og:video:duration',
    'video:duration',
    'og:duration',
    'music:duration',
    'itemprop:duration',
  );
  return secondsOf(tagged) ?? secondsOf(linked.duration);
}

export function descriptionOf({ tags, linked }: Page): string {
  return tags.meta('og:description', 'twitter:description', 'description') || linked.description;
}

export function imageOf({ url, tags, linked }: Page): string | undefined {
  const address =
    tags.meta(
      'og:image',
      'og:image:secure_url',
      'og:image:url',
      'twitter:image',
      'twitter:image:src',
    ) || linked.image;
  return address ? toWebUrl(address, url.href)?.href : undefined;
}

function bylinesOf({ tags: { outline } }: Page): string[] {
  return outline.boxes
    .filter(({ role, start, end }) => role === 'byline' && end > start)
    .slice(0, 2)
    .map(({ start }) => BYLINE.exec(cleanLine(outline.blocks[start]?.text))?.[1] ?? '');
}

export function authorOf(page: Page): string | undefined {
  return [
    page.linked.author,
    ...AUTHOR_TAGS.map((name) => page.tags.meta(name)),
    ...bylinesOf(page),
  ]
    .find((name) => /\p{L}/u.test(name) && !name.includes('://'))
    ?.replace(/^by /i, '');
}

export function textOf({ main }: Page): string {
  let text = '';
  for (const block of main.blocks) {
    if (text.length > MAX_TEXT_LENGTH) break;
    text += `${cleanLine(block.text, MAX_TEXT_LENGTH)}\n`;
  }
  return text.trim();
}

export function isPaywalled({ tags, linked, main }: Page): boolean {
  if (linked.paywalled || tags.meta('article:content_tier') === 'locked') return true;
  return (
    main.words <= MAX_TEASER_WORDS &&
    tags.outline.blocks.some(
      ({ words, text }) =>
        words <= MAX_PROMPT_WORDS && PAYWALL_PROMPTS.some((prompt) => prompt.test(text)),
    )
  );
}
