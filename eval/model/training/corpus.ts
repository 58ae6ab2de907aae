import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Preview } from '../../../apps/server/src/preview/preview';
import type { ADVISERS } from '../../../apps/server/src/scoring/built-in/learned/weights';
import { readJsonl } from '../../jsonl';
import {
  fingerprint,
  level,
  ratedSchema,
  readPublicSet,
  readVerdicts,
  type PublicRow,
  type RatedItem,
} from '../data';

export interface Corpus {
  verdicts: RatedItem[];
  /** The model-labelled rows in `labels/`. They only teach, and count towards no figure. */
  extra: RatedItem[];
  advice: Record<(typeof ADVISERS)[number], PublicRow[]>;
}

const LABELS = join(import.meta.dirname, '../labels');

/** Only the texts of test rows are used, to keep their twins out of training. */
function testTexts(folder: string): string[] {
  const texts = readdirSync(join(folder, 'signals'))
    .flatMap((file) => /^(.+)\.test\.jsonl\.gz$/.exec(file)?.[1] ?? [])
    .flatMap((name) => readPublicSet(folder, name, 'test').map(({ text }) => text));
  return [...texts, ...readVerdicts(folder, 'test').map(({ preview }) => preview.title)];
}

/** Teasers take each guise in turn, or the model would learn their lesson for one guise only. */
const GUISES: Omit<Preview, 'title'>[] = [
  { sourceType: 'article' },
  { sourceType: 'article', host: 'news.example' },
  { sourceType: 'article' },
  { sourceType: 'social' },
  { sourceType: 'social', host: 'twitter.com' },
];

export function teaserPreview(title: string, turn: number): Preview {
  return { ...GUISES[turn % GUISES.length]!, title };
}

function readExtraItems(teasers: PublicRow[]): RatedItem[] {
  const texts = new Map(teasers.map(({ id, text }) => [id, text]));
  const rated = readJsonl(
    join(LABELS, 'public-rows.jsonl'),
    z.tuple([z.string(), level, level, level]),
  ).flatMap(([id, value, bait, cost], at) => {
    const text = texts.get(id);
    return text ? { preview: teaserPreview(text, at), labels: { value, bait, cost } } : [];
  });
  return [...rated, ...readJsonl(join(LABELS, 'written-items.jsonl'), ratedSchema)];
}

export function readCorpus(folder: string): Corpus {
  const taken = new Set(testTexts(folder).map(fingerprint));
  const isFree = (text: string) => !taken.has(fingerprint(text));
  const freeItems = (items: RatedItem[]) => items.filter(({ preview }) => isFree(preview.title));
  const freeRows = (rows: PublicRow[]) => rows.filter(({ text }) => isFree(text));
  const read = (name: string) => readPublicSet(folder, name, 'train');

  const teasers = [...read('bait-webis17'), ...read('bait-ta1c-es')];
  const verdicts = freeItems(readVerdicts(folder, 'train'));
  const extra = freeItems(readExtraItems(teasers));
  // An adviser that had seen a rated item would look wiser in training than it is.
  for (const { preview } of [...verdicts, ...extra]) taken.add(fingerprint(preview.title));

  // The other public sets are copyleft or state no licence, so nothing is learned from them.
  const advice = {
    teaser: freeRows(teasers),
    viral: freeRows(read('bait-chakraborty')),
    informative: freeRows(read('value-crisislex')),
    gloomy: freeRows(read('cost-tweeteval-emotion')),
    offensive: freeRows(read('cost-tweeteval-offensive')),
  };
  return { verdicts, extra, advice };
}

/** Texts known to be English or Spanish, which decide what counts as a known word. */
export function learnedTexts({ verdicts, extra, advice }: Corpus): string[] {
  const items = [...verdicts.filter(({ lang }) => lang === 'en' || lang === 'es'), ...extra];
  const rows = [...advice.teaser, ...advice.viral, ...advice.gloomy, ...advice.offensive];
  return [
    ...items.flatMap(({ preview }) => [preview.title, preview.description ?? '']),
    ...rows.flatMap(({ text, description }) => [text, description ?? '']),
  ];
}
