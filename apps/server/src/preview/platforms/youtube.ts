import { secondsOf } from '../html/details';
import { parseJson } from '../json';
import type { Content } from '../preview';
import { cleanLine } from '../text';

/** The page's data runs to a megabyte, so only this much after a known key is searched. */
const REACH = 20_000;

function after(data: string, key: RegExp): string {
  const start = data.search(key);
  return start < 0 ? '' : data.slice(start, start + REACH);
}

const STRING = String.raw`("(?:[^"\\]|\\.)*")`;

function valueOf(match: RegExpMatchArray | null): string {
  const value = parseJson(match?.[1] ?? '""');
  return typeof value === 'string' ? value : '';
}

/** The first string under `key`, whether bare or wrapped as `simpleText`, `content` or `runs`. */
function stringAt(data: string, key: string): string {
  const wrapper = String.raw`(?:\{"(?:simpleText|content)":|\{"runs":\[\{"text":)?`;
  return cleanLine(valueOf(data.match(`"${key}": ?${wrapper}${STRING}`)));
}

/** A title comes in runs, with one for each hashtag or mention. */
function titleIn(heading: string): string {
  const title = heading.slice(0, heading.indexOf('"viewCount"') + 1);
  const runs = [...title.matchAll(new RegExp(`"text":${STRING}`, 'g'))];
  return cleanLine(runs.map(valueOf).join('')) || stringAt(heading, 'title');
}

/** The player's own data, which has the whole description and survives where the tags do not. */
export function readYouTubeData(html: string): Partial<Content> {
  const player = after(html, /"videoDetails": ?\{\s*"videoId"/);
  if (player) {
    return {
      title: stringAt(player, 'title'),
      description: player.includes('"shortDescription"')
        ? stringAt(player, 'shortDescription')
        : undefined,
      author: stringAt(player, 'author'),
      durationSeconds: secondsOf(stringAt(player, 'lengthSeconds')),
      live: /"isLive(?:Now)?": ?true/.test(player),
    };
  }

  // A server that is taken for a robot gets no player, but still the text around it.
  const heading = after(html, /"videoPrimaryInfoRenderer":/);
  if (heading) {
    return {
      title: titleIn(heading),
      description:
        stringAt(after(html, /"attributedDescription":/), 'attributedDescription') || undefined,
      author: stringAt(after(html, /"videoOwnerRenderer":/), 'title'),
    };
  }

  // An embedded player holds its data inside a string.
  const embedded = after(html, /"thumbnailPreviewRenderer\\":/).replace(/\\(["\\])/g, '$1');
  return {
    title: stringAt(embedded, 'title'),
    durationSeconds: secondsOf(stringAt(embedded, 'videoDurationSeconds')),
  };
}
