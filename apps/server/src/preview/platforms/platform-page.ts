import { itemIdOf, type Platform } from '@forelook/contract';
import { authorOf, descriptionOf, durationOf, imageOf, textOf } from '../html/details';
import type { Box } from '../html/outline';
import type { Page } from '../html/page';
import { mergeContent } from '../merge-content';
import type { Content } from '../preview';
import { cleanLine } from '../text';
import { quotedPost, startsWithCounts, withoutAdditions } from './post-text';
import { readYouTubeData } from './youtube';

/** Stands in for a post whose author shows it only to people who are signed in. */
const WITHHELD = /^This post requires authentication/;
/** `Ann (@ann@birds.example)`, as Mastodon titles a post on any host. */
const FEDERATED_BYLINE = / \(@[\w.-]+@[\w.-]+\)$/;

/** The ways that a platform names itself in titles, by its own name or a host's (`Twitter`). */
function brandingOf({ name, hosts }: Platform) {
  const labels = hosts.map((host) => host.replace(/\..*/, '')).filter(({ length }) => length > 5);
  const brand = `(?:${[name, ...labels].join('|')})`;
  return {
    /** `Ann on Instagram`, `Ann en Facebook Watch` */
    byline: new RegExp(` \\S+ ${brand}(?: Watch)?$`, 'i'),
    /** `Kittens - YouTube`, `Chats - Vidéo Dailymotion`, `Finals - ann on Twitch` */
    suffix: new RegExp(
      `(?:(?:^| )[-–—|/•·] (?:vid[eé]o |\\w+ on )?|(?<=\\)) on )${brand}(?: photos and videos)?$`,
      'i',
    ),
    /** `Instagram`, `TikTok - Make Your Day`, `x.com` */
    slogan: new RegExp(`^${brand}(?:\\.\\w+| [-–—|•] [^-–—|]{1,40}|\\. .{1,30})?$`, 'i'),
  };
}
type Branding = ReturnType<typeof brandingOf>;

/** A platform's shells and walls have a `<title>` too, so it counts only in an item's own form. */
function ownTitle(page: Page, { suffix, slogan }: Branding): string {
  const { tags, linked } = page;
  const isItemTitle = suffix.test(tags.title) || withoutAdditions(tags.title) !== tags.title;
  return (
    [
      tags.meta('og:title'),
      tags.meta('twitter:title'),
      linked.headline,
      isItemTitle ? tags.title : '',
    ]
      .map((title) => withoutAdditions(title.replace(suffix, '')))
      .find((title) => title && !slogan.test(title)) ?? ''
  );
}

function readUntitledPost(page: Page, branding: Branding): Content {
  const { tags, linked } = page;
  const title = ownTitle(page, branding);
  const description = descriptionOf(page);
  if (WITHHELD.test(description)) return { title: '' };
  const isByline = (lead: string) => branding.byline.test(lead);
  const inTag = quotedPost(tags.meta('og:title'), isByline);
  const inTitle = quotedPost(tags.title, isByline);
  const inDescription = quotedPost(description, (lead) => isByline(lead) || startsWithCounts(lead));

  // Without a title and sharing tags of the post's own, the description is the platform's slogan.
  const isTagged = title !== '' && tags.meta('og:title', 'twitter:title', 'og:description') !== '';
  const described = isTagged ? description.replace(/^“(.*)”$/, '$1') : '';
  // A picture posted without words is known only by who posted it.
  const wordless = isTagged ? title : '';
  const texts = [inTag?.text, inDescription?.text, described, inTitle?.text, linked.body, wordless];

  const byline = ((inTag ?? inTitle)?.lead ?? title).replace(branding.byline, '');
  return {
    title: texts.map((text) => withoutAdditions(cleanLine(text))).find(Boolean) ?? '',
    author: linked.author || byline.replace(/ \(@.*|^.* \| (?:By )?/, ''),
  };
}

function readTitledPage(page: Page, branding: Branding): Content {
  const { tags, main } = page;
  const isInPost = ({ tag, parent }: Box) => tag === 'h1' && /article|post/.test(parent?.tag ?? '');
  const heading = tags.outline.blocks.find(({ box }) => isInPost(box));
  return {
    title: ownTitle(page, branding) || cleanLine(heading?.text),
    description: [descriptionOf(page), tags.meta('description')]
      .map(withoutAdditions)
      .find(Boolean),
    author: authorOf(page),
    ...(main.declared && { text: textOf(page), words: main.words }),
  };
}

/** Reads a video, post, channel or profile. Undefined if the page only names the platform. */
export function readPlatformPage(page: Page, platform: Platform): Content | undefined {
  const branding = brandingOf(platform);
  const isItem = itemIdOf(page.url) !== undefined;

  const tagged = {
    ...(isItem && platform.untitled
      ? readUntitledPost(page, branding)
      : readTitledPage(page, branding)),
    imageUrl: imageOf(page),
    durationSeconds: durationOf(page),
    live: page.linked.live || undefined,
  };
  const data = isItem && platform.name === 'YouTube' ? readYouTubeData(page.html) : {};
  // Where a video has no description, its tags hold the platform's slogan, in any language.
  return mergeContent(
    data,
    data.description === '' ? { ...tagged, description: undefined } : tagged,
  );
}

/** Reads a post on a Mastodon host that the platform table does not list. */
export function readFederatedPost(page: Page): Content | undefined {
  const byline = page.tags.meta('og:title');
  if (!FEDERATED_BYLINE.test(byline) || !/\/\d+$/.test(page.url.pathname)) return undefined;
  return {
    title: withoutAdditions(descriptionOf(page)) || byline,
    author: byline.replace(FEDERATED_BYLINE, ''),
    imageUrl: imageOf(page),
  };
}
