import { itemIdOf, platformOf, toWebUrl } from '@forelook/contract';
import { z } from 'zod';
import { secondsOf } from '../html/details';
import { cleanTag, ScannedPage } from '../html/scan-page';
import { parseJson } from '../json';
import type { Visit } from '../net/fetcher';
import type { Content } from '../preview';
import { cleanLine } from '../text';
import { withoutAdditions } from './post-text';

const MAX_ANSWER_BYTES = 256 * 1024;

const text = z.string().catch('');
const answerSchema = z.object({
  type: z.enum(['video', 'rich', 'photo', 'link']),
  title: text,
  description: text,
  author_name: text,
  thumbnail_url: text,
  html: text,
  duration: z.number().catch(0),
});

/** Embed code quotes a post as paragraphs, followed by its author and date. */
function postIn(html: string): string {
  const { blocks } = new ScannedPage(html).outline;
  const paragraphs = blocks.filter(({ box }) => box.tag === 'p').map((block) => block.text);
  return withoutAdditions(cleanLine(paragraphs.join(' ')));
}

export function parseOEmbed(bytes: Buffer): Content | undefined {
  const { data } = answerSchema.safeParse(parseJson(new TextDecoder().decode(bytes)));
  const title = data && (cleanTag(data.title) || postIn(data.html));
  if (!data || !title) return undefined;
  return {
    title,
    description: cleanTag(data.description),
    author: cleanTag(data.author_name),
    imageUrl: toWebUrl(data.thumbnail_url)?.href,
    durationSeconds: secondsOf(String(data.duration)),
  };
}

/** Where the platform tells about this video or post, if it has such an address. */
export function oEmbedAddressOf(url: URL): string | undefined {
  const endpoint = itemIdOf(url) && platformOf(url)?.oEmbed;
  return endpoint && `${endpoint}?format=json&url=${encodeURIComponent(url.href)}`;
}

/** Never rejects: without an answer, the page alone decides. */
export async function askOEmbed(visit: Visit, address: string): Promise<Content | undefined> {
  try {
    const response = await visit.get(address, 'application/json');
    const { bytes } = await response.read(MAX_ANSWER_BYTES);
    return response.status === 200 ? parseOEmbed(bytes) : undefined;
  } catch {
    return undefined;
  }
}
