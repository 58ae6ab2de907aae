import {
  CheckFailure,
  clampSignal,
  MAX_TITLE_LENGTH,
  type Signals,
  type SourceType,
} from '@forelook/contract';
import { countWords } from '../../preview/text';
import type { Judgement } from '../built-in/causes';
import { judgePreview } from '../built-in/judge';
import type { Assessment } from '../scorer';
import { countRealWords, layoutOf, type ImageKind, type Layout } from './layout';
import type { ImageText } from './read-image';
import { reasonsFor, type Findings } from './reasons';

const UNKNOWN_WRITING =
  "The text in this image is too blurred, or in a language that Forelook can't read.";

const JUDGED_AS: Record<ImageKind, SourceType> = {
  post: 'social',
  video: 'video',
  meme: 'social',
  caption: 'social',
  figures: 'article',
  text: 'article',
};

/** Judges an image's words as any other item's, then allows for what its layout shows. */
export function assessImage(image: ImageText): Assessment {
  if (image.illegible) throw new CheckFailure('image_unreadable', UNKNOWN_WRITING);
  const layout = layoutOf(image);
  const { kind, lead, rest } = layout;
  const judgement = judgePreview({
    sourceType: JUDGED_AS[kind],
    // On a page or a slide, a heading in capitals is a style, not a shout.
    title: image.pictorial || kind === 'post' ? lead : quieted(lead),
    description: `${lead.slice(MAX_TITLE_LENGTH)} ${rest}`,
  });

  if (!saysEnough(layout, judgement)) throw new CheckFailure('image_unreadable');
  if (!judgement.wordingJudged) throw new CheckFailure('image_unreadable', UNKNOWN_WRITING);

  const signals = withLayout(judgement, layout);
  const reasons = reasonsFor(signals, findingsOf(judgement, layout));
  return { ...signals, reasons, baitPhrases: [], scorer: 'built_in' };
}

function quieted(lead: string): string {
  return /[\p{Ll}!]/u.test(lead) ? lead : lead.toLowerCase();
}

/** A word or two can fill a thumbnail, but with no hook or subject they are a sign or a logo. */
function saysEnough({ lead, rest, large }: Layout, { causes }: Judgement): boolean {
  const hasHook = causes.bait.some(({ kind }) => kind !== 'shouts' && kind !== 'wording');
  const hasSubject = causes.value.some(({ kind }) => kind !== 'site' && kind !== 'wording');
  if (large && countRealWords(lead) >= (hasHook ? 1 : hasSubject ? 2 : 3)) return true;
  const phrases = [lead, ...rest.split('\n')].filter((passage) => countRealWords(passage) >= 3);
  return countRealWords(phrases.join(' ')) >= 5;
}

function withLayout({ value, bait, cost }: Signals, layout: Layout): Signals {
  const { kind, lead, rest, citesSource } = layout;
  if (kind === 'meme') return { value: clampSignal(value * 0.5), bait, cost: Math.max(cost, 42) };
  if (kind === 'caption') return { value: clampSignal(value * 0.75), bait, cost };
  if (kind === 'post' || kind === 'video') return { value, bait, cost };

  // Substance counts for less the harder the lead pulls: an advertisement has figures too.
  const fullness = Math.min(12, (countWords(`${lead} ${rest}`) - 40) / 4);
  const substance = kind === 'figures' ? (citesSource ? 12 : 8) : fullness;
  return { value: clampSignal(value + substance * (1 - bait / 100)), bait, cost };
}

function findingsOf({ causes }: Judgement, { kind, large, citesSource }: Layout): Findings {
  const kinds = <Kind>(some: { kind: Kind; points: number }[], from: number) =>
    some.filter(({ points }) => points >= from).map((cause) => cause.kind);
  const topics = kinds(causes.value, -Infinity);
  const format = kind === 'figures' && citesSource ? 'sourced_figures' : kind;
  return {
    value: kind === 'meme' || kind === 'figures' ? [format, ...topics] : [...topics, format],
    bait: kinds(causes.bait, 1).map((hook) => (hook === 'shouts' && large ? 'blares' : hook)),
    cost: [...kinds(causes.cost, 3), kind],
  };
}
