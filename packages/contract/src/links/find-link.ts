import { LinkifyIt, REBuilder } from 'linkify-it';
import tlds from 'tlds' with { type: 'json' };
import { MAX_URL_LENGTH } from '../limits';
import { isPublicAddress, LOCAL_DOMAINS } from './public-host';

/** A link with a scheme is found anywhere; one without, in this many leading characters. */
const BARE_LINK_REACH = 5000;

/** Marks that editors and messengers slip into text. Joiners stay: Persian paths hold them. */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Latin text as East Asian keyboards type it. */
const FULL_WIDTH = /[０-９Ａ-Ｚａ-ｚ][！-～]+/g;
/** The backslash that Markdown and JSON put before a link's own punctuation. */
const ESCAPE = /\\(?=[_/()])/g;
const WEB_SCHEME = /https?:[/\\]{1,3}(?![/\\]|https?:\/\/)/i;
const OPAQUE_SCHEME = /^(?:javascript|data|blob|file|mailto|tel|sms|intent|magnet|view-source):\S/;
const OTHER_SCHEME = /[a-z]:\/\/|^[a-z][a-z\d+.-]*:\S+$|^https?(?::|\/\/)/i;
const LOCAL_START = /^(?:localhost(?:[:/]|$)|\[[\da-f]*:[\da-f:.]+\]|[a-z][\w-]*:\d{2,5}(?:\/|$))/i;
const PASTED_TWICE = /^(.+)\1$/;
const FILE_NAME = /\.(?:md|py|sh|rs|zip|mov|java)$/;
/** What prose, Markdown or a row of emoji leaves stuck to the end of a link. */
const TRAILING = /(?:[.,;:!?*`\u200c\u2190-\u2bff\u{1f000}-\u{1faff}]|\u200d|\ufe0f){1,100}$/u;

class LinkPatterns extends REBuilder {
  /** Takes the whole authority, so that `URL` refuses a bad one instead of seeing a part of it. */
  override get_url_host_port() {
    const letter = this.get_pseudo_letter().source;
    return new RegExp(`(?:[^\\s/?#@]{0,256}@)?(?:\\[[\\w:.%]*\\]|[-_.:%@]|${letter})*`);
  }

  /** Punctuation that browsers show unescaped inside a path, as in `Bose–Einstein`. */
  override get_path_extra() {
    return new RegExp(`(?:[–‐·・’([{]|\\.{2,3})(?=[_%]|${this.get_pseudo_letter().source})|`);
  }
}

const linkify = new LinkifyIt({
  fuzzyLink: true,
  fuzzyIP: true,
  tlds: [...tlds, ...LOCAL_DOMAINS, 'example'],
  rebuilder: new LinkPatterns(),
});

/** The link that follows a scheme, up to where the words around it resume. */
function linkAt(scheme: string, rest: string): string {
  const text = `${scheme}://${rest.slice(0, 2 * MAX_URL_LENGTH).replace(/\\(?=\w)/g, '/')}`;
  const matched = linkify.matchAtStart(text)?.raw ?? '';
  return matched
    .replace(PASTED_TWICE, '$1')
    .replace(/[,;|]https?:\/\/.*/i, '')
    .replace(TRAILING, '');
}

function linkWithScheme(text: string, scheme: RegExpExecArray): string {
  // Wiki titles end in punctuation (`Apple_Inc.`), and a lone link has no sentence to end.
  if (/^https?:\/\/[^\s/]+\/wiki\/\S+\w[.!]$/.test(text)) return text;
  const link = linkAt(scheme[0].replace(/:.*/, ''), text.slice(scheme.index + scheme[0].length));
  const opener = text[scheme.index - 1];
  if (opener === '_' || opener === '~') return link.replace(/[_~]{1,2}$/, '');
  if (opener === '"') return link.replace(/".*/, '');
  return opener === '<' || opener === '|' ? link.replace(/\|.*/, '') : link;
}

/** `www.` or a path marks a link. Without them, `Amazon.com` may only be a name in a title. */
function isPlainlyALink(link: string): boolean {
  return /^https:\/\/(?:[Ww]ww\.|[^A-Z/]+(?:\/.|:\d))/.test(link);
}

/** Tells `spiegel.de` in a sentence from `notes.md`, `1.2.3.4` and `See you.Call me`. */
function isLikelyALink(link: string): boolean {
  const name = link.slice('https://'.length);
  if (/\/.|\.(?:com|org|net|edu|gov)$/i.test(name)) return true;
  if (/^[\d.]+$/.test(name)) return !isPublicAddress(name);
  return !FILE_NAME.test(name) && !/\.[A-Z]\w*$/.test(name);
}

function linksWithoutScheme(text: string, before = text.length): string[] {
  if (before === 0) return [];
  // The library sees no name that a port follows, so the search takes the port for a path.
  // Nor does it see one that follows a colon, as in `Source:www.example.com`.
  const searched = text
    .slice(0, BARE_LINK_REACH)
    .replace(/:(?=\d{2})/g, '/')
    .replace(/:(?=www\.)/gi, ' ');
  return (linkify.match(searched) ?? [])
    .filter(
      ({ index, schema }) =>
        index < before && text[index - 1] !== '%' && (schema === '' || schema === '//'),
    )
    .map(({ index, schema }) => linkAt('https', text.slice(index + schema.length)));
}

type FoundLink = { link: string } | { error: 'no_link' | 'invalid_url' };

/** The first link in typed, pasted or shared text, with `https://` added if it had no scheme. */
export function findLink(input: string): FoundLink {
  const text = input
    .normalize()
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (typed) => (typed.includes('．') ? typed.normalize('NFKC') : typed))
    .replace(/&amp;/g, '&')
    .replace(ESCAPE, '')
    .trim();
  if (OPAQUE_SCHEME.test(text)) return { error: 'invalid_url' };
  if (LOCAL_START.test(text)) return { link: linkAt('https', text) };

  const scheme = WEB_SCHEME.exec(text);
  const bare = linksWithoutScheme(text, scheme?.index);
  if (scheme) return { link: bare.find(isPlainlyALink) ?? linkWithScheme(text, scheme) };

  const link = /\s/.test(text) ? (bare.find(isPlainlyALink) ?? bare.find(isLikelyALink)) : bare[0];
  if (link) return { link };
  return { error: OTHER_SCHEME.test(text) ? 'invalid_url' : 'no_link' };
}
