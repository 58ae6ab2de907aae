import { decodeHTMLStrict } from 'entities';
import { Parser, type Handler } from 'htmlparser2';
import { cleanLine } from '../text';
import type { Attributes } from './element-role';
import { Outline } from './outline';

/** Nothing inside these is read as text. */
const SILENT_TAGS = new Set(
  `script style title svg template iframe object canvas video audio select textarea button rt rp
  annotation noframes`.split(/\s+/),
);
/** What a template leaves behind when it had no value to fill in. */
const UNFILLED = /^(?:undefined|null|\[object Object\]|\{\{.*\}\})?$/;
const MAX_META_TAGS = 1000;
/** Reading stops after this many elements and pieces of text, which bounds time and memory. */
const MAX_TOKENS = 250_000;

/** All that one pass over a page's HTML collects. */
export class ScannedPage {
  readonly outline = new Outline();
  /** The source of each JSON-LD script. */
  readonly linkedData: string[] = [];
  /** Microdata types, as addresses. */
  readonly itemTypes = new Set<string>();
  title = '';
  canonical: string | undefined;
  refresh: { content: string; withoutScripts: boolean } | undefined;
  isAmp = false;
  autoplay = false;
  asksPassword = false;

  private readonly metaTags = new Map<string, string>();
  private silentDepth = 0;
  private inNoscript = false;
  private capture: 'title' | 'linkedData' | undefined;

  constructor(html: string) {
    let tokens = 0;
    const count = () => {
      if (++tokens === MAX_TOKENS) parser.pause();
    };
    const handler: Partial<Handler> = {
      onopentag: (tag, attributes) => {
        count();
        this.open(tag, attributes);
      },
      ontext: (text) => {
        count();
        this.write(text);
      },
      onclosetag: (tag) => this.close(tag),
    };
    const recognizeSelfClosing = html.startsWith('<?xml');
    // Nothing read here outlives the check, so strings need not be copied out of the page.
    const parser = new Parser(handler, { detachStrings: false, recognizeSelfClosing });
    parser.end(html);
    this.outline.end();
    this.title = cleanTag(this.title).replace(UNFILLED, '');
  }

  /** The first of these meta tags that has a value. Names are in lower case. */
  meta(...names: string[]): string {
    return cleanTag(names.map((name) => this.metaTags.get(name)).find(Boolean));
  }

  private open(tag: string, attributes: Attributes): void {
    if (this.silentDepth > 0) {
      this.silentDepth++;
      return;
    }
    this.note(tag, attributes);
    if (SILENT_TAGS.has(tag)) this.silentDepth = 1;
    else this.outline.open(tag, attributes);
  }

  private write(text: string): void {
    if (this.silentDepth === 0) this.outline.write(text);
    else if (this.capture === 'title') this.title += text;
    else if (this.capture === 'linkedData') this.linkedData.push(text);
  }

  private close(tag: string): void {
    this.capture = undefined;
    if (tag === 'noscript') this.inNoscript = false;
    if (this.silentDepth > 0) this.silentDepth--;
    else this.outline.close(tag);
  }

  private note(tag: string, attributes: Attributes): void {
    if (attributes.itemtype) this.itemTypes.add(attributes.itemtype);
    switch (tag) {
      case 'meta':
        return this.noteMeta(attributes);
      case 'title':
        if (!this.title) this.capture = 'title';
        return;
      case 'script':
        if (attributes.type?.includes('ld+json')) this.capture = 'linkedData';
        return;
      case 'link':
        if (attributes.rel === 'canonical') this.canonical ??= attributes.href;
        return;
      case 'html':
        this.isAmp ||= 'amp' in attributes || '⚡' in attributes;
        return;
      case 'noscript':
        this.inNoscript = true;
        return;
      case 'input':
        this.asksPassword ||= attributes.type === 'password';
        return;
      case 'video':
      case 'audio':
      case 'iframe':
        this.autoplay ||=
          'autoplay' in attributes || /[?&]autoplay=[1t]/i.test(attributes.src ?? '');
    }
  }

  private noteMeta({ content, property, name, itemprop, 'http-equiv': header }: Attributes): void {
    if (!content || UNFILLED.test(content.trim()) || this.metaTags.size >= MAX_META_TAGS) return;
    if (header?.toLowerCase() === 'refresh') {
      this.refresh ??= { content, withoutScripts: this.inNoscript };
    }
    for (const label of [property, name, itemprop && `itemprop:${itemprop}`]) {
      const key = label?.trim().toLowerCase();
      if (key && !this.metaTags.has(key)) this.metaTags.set(key, content);
    }
  }
}

/** Publishing tools often escape a value twice, or leave its formatting tags in. */
export function cleanTag(value: string | undefined): string {
  const decoded = decodeHTMLStrict(cleanLine(value));
  const isMarkup = /<\/(?:p|b|i|em|strong|span|a)>|<br ?\/>/.test(decoded);
  return cleanLine(
    isMarkup
      ? decoded.replace(/<(?:\/p|br ?\/?)>/g, ' ').replace(/<\/?[a-z][^<>]*>/g, '')
      : decoded,
  );
}
