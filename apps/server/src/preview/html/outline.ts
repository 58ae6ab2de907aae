import { countWords } from '../text';
import { createRoleJudge, type Attributes, type Role } from './element-role';

/** An element that breaks the flow of text. It holds the blocks from `start` up to `end`. */
export interface Box {
  index: number;
  tag: string;
  role: Role;
  parent: Box | undefined;
  start: number;
  end: number;
  /** Pictures directly inside. */
  images: number;
}

/** A paragraph, heading, list item or other run of text. */
export interface Block {
  box: Box;
  text: string;
  words: number;
  linkWords: number;
  links: string[];
}

const INLINE_TAGS = new Set(
  `a abbr acronym b bdi bdo big cite code data del dfn em font i kbd label link mark math meta nobr
  picture q ruby s samp small source span strike strong sub sup time tt u var wbr`.split(/\s+/),
);
/** Deeper elements join their ancestor, as they do in browsers. */
const MAX_DEPTH = 512;
/** Past this many boxes or blocks, the rest of the page is read as one. */
const MAX_PARTS = 50_000;
const MIN_IMAGE_WIDTH = 100;

/** The visible text of a page, as blocks in nested boxes. Both lists are in document order. */
export class Outline {
  readonly root: Box = {
    index: 0,
    tag: '',
    role: 'plain',
    parent: undefined,
    start: 0,
    end: 0,
    images: 0,
  };
  readonly boxes = [this.root];
  readonly blocks: Block[] = [];
  words = 0;
  adSlots = 0;
  hasFeed = false;

  private readonly roleOf = createRoleJudge();
  /** For each open element, whether it made a box. */
  private readonly madeBox: boolean[] = [];
  private box = this.root;
  private openAd: Box | undefined;
  private inLink = false;
  private text = '';
  private linkWords = 0;
  private links: string[] = [];

  open(tag: string, attributes: Attributes): void {
    const hasRoom =
      this.madeBox.length < MAX_DEPTH && this.boxes.length + this.blocks.length < MAX_PARTS;
    const makesBox = hasRoom && tag !== 'img' && !INLINE_TAGS.has(tag);
    this.madeBox.push(makesBox);
    if (makesBox) {
      this.openBox(tag, this.roleOf(tag, attributes));
    } else if (tag === 'a' && attributes.href !== undefined) {
      this.inLink = true;
      this.links.push(attributes.href);
    } else if (tag === 'img' && !(Number(attributes.width) < MIN_IMAGE_WIDTH)) {
      this.box.images++;
    } else if (!INLINE_TAGS.has(tag)) {
      this.write(' ');
    }
  }

  write(text: string): void {
    this.text += text;
    if (this.inLink) this.linkWords += countWords(text);
  }

  close(tag: string): void {
    if (tag === 'a') this.inLink = false;
    if (this.madeBox.pop()) this.closeBox();
  }

  end(): void {
    while (this.box !== this.root) this.closeBox();
    this.endBlock();
    this.root.end = this.blocks.length;
  }

  private openBox(tag: string, role: Role): void {
    this.endBlock();
    const start = this.blocks.length;
    this.box = {
      index: this.boxes.length,
      tag,
      role,
      parent: this.box,
      start,
      end: start,
      images: 0,
    };
    this.boxes.push(this.box);
    if (role === 'feed') this.hasFeed = true;
    if (role === 'ad' && !this.openAd) {
      this.openAd = this.box;
      this.adSlots++;
    }
  }

  private closeBox(): void {
    this.endBlock();
    const { box } = this;
    box.end = this.blocks.length;
    if (box === this.openAd) this.openAd = undefined;
    const isEmpty = box.start === box.end && box.images === 0 && this.boxes.at(-1) === box;
    if (isEmpty) this.boxes.pop();
    this.box = box.parent ?? this.root;
  }

  private endBlock(): void {
    const { box, text, linkWords, links } = this;
    const words = countWords(text);
    if (words > 0)
      this.blocks.push({ box, text, words, linkWords: Math.min(words, linkWords), links });
    this.words += words;
    this.text = '';
    this.linkWords = 0;
    if (words > 0 || !this.inLink) this.links = [];
  }
}
