import { parseJson } from '../json';
import { cleanTag, type ScannedPage } from './scan-page';

type Thing = Record<string, unknown>;

/** What a page says of itself in schema.org terms. */
export interface LinkedData {
  types: string[];
  isWriting: boolean;
  headline: string;
  description: string;
  author: string;
  publisher: string;
  image: string;
  /** The article's text, which may hold HTML. */
  body: string;
  /** Of the page's video or recording, in ISO 8601. */
  duration: string;
  live: boolean;
  paywalled: boolean;
}

const WRITING = /Article$|Posting$|^(?:Recipe|Review|Report|HowTo)$/;
const RECORDING = /^(?:VideoObject|AudioObject|PodcastEpisode)$/;
const CDATA_MARK = /(?:\/[/*] ?)?(?:<!\[CDATA\[|\]\]>)(?: ?\*\/)?/g;
const MAX_THINGS = 200;
const MAX_TYPES = 20;

function isThing(value: unknown): value is Thing {
  return typeof value === 'object' && value !== null;
}

/** Any property may hold one value or a list. */
const valuesOf = (value: unknown): unknown[] => [value].flat().slice(0, MAX_THINGS);
const thingsOf = (value: unknown) => valuesOf(value).filter(isThing);
const stringsOf = (value: unknown) => valuesOf(value).filter((item) => typeof item === 'string');
const textOf = (value: unknown) => cleanTag(stringsOf(value)[0]);
const typeName = (type: string) => type.slice(type.lastIndexOf('/') + 1, 200);
const typesOf = (thing: Thing) => stringsOf(thing['@type']).map(typeName);

export function readLinkedData(page: ScannedPage): LinkedData {
  const things = page.linkedData
    .slice(0, MAX_THINGS)
    .flatMap((source) => thingsOf(parseJson(source.replace(CDATA_MARK, ''))))
    .flatMap((thing) => [thing, ...thingsOf(thing['@graph']), ...thingsOf(thing.mainEntity)])
    .slice(0, MAX_THINGS);
  const firstOf = (kind: RegExp) =>
    things.find((thing) => typesOf(thing).some((type) => kind.test(type)));

  /** A value may be plain text, a thing, or a reference to a thing elsewhere in the graph. */
  const property = (value: unknown, name: string) => {
    if (!isThing(value)) return textOf(value);
    const full = things.find((thing) => value['@id'] && thing['@id'] === value['@id']);
    return textOf(value[name] ?? full?.[name]);
  };

  const recording = firstOf(RECORDING);
  const item = firstOf(WRITING) ?? recording ?? {};
  const types = [...new Set([...things.flatMap(typesOf), ...[...page.itemTypes].map(typeName)])];
  const authors = valuesOf(item.author).map((author) => property(author, 'name'));
  return {
    types: types.slice(0, MAX_TYPES),
    isWriting: types.some((type) => WRITING.test(type)),
    headline: textOf(item.headline ?? item.name),
    description: textOf(item.description),
    author: authors.filter(Boolean).slice(0, 3).join(', '),
    publisher: property(item.publisher ?? firstOf(/^WebSite$/), 'name'),
    image: property(valuesOf(item.image ?? item.thumbnailUrl)[0], 'url'),
    body: stringsOf(item.articleBody)[0] ?? '',
    duration: textOf(recording?.duration ?? recording?.timeRequired),
    live:
      thingsOf(recording?.publication).some((event) => event.isLiveBroadcast === true) &&
      !recording?.duration,
    paywalled: things.some(
      ({ isAccessibleForFree: free }) => free === false || /^false$/i.test(textOf(free)),
    ),
  };
}
