import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { ADVISERS } from '../../../apps/server/src/scoring/built-in/learned/weights';
import { fingerprint, readPublicSet, readVerdicts, type PublicRow, type RatedItem } from '../data';

export type Adviser = (typeof ADVISERS)[number];

export interface Corpus {
  verdicts: RatedItem[];
  /** Rows from `labels/`. They only ever teach, and are never graded on. */
  extra: RatedItem[];
  advice: Record<Adviser, PublicRow[]>;
}

/** Only the texts of test rows are looked at, to keep their twins out of training. */
function testFingerprints(folder: string): Set<string> {
  const texts = readdirSync(join(folder, 'signals'))
    .flatMap((file) => /^(.+)\.test\.jsonl\.gz$/.exec(file)?.[1] ?? [])
    .flatMap((name) => readPublicSet(folder, name, 'test').map(({ text }) => text));
  const titles = readVerdicts(folder, 'test').map(({ preview }) => preview.title);
  return new Set([...texts, ...titles].map(fingerprint));
}

export function readCorpus(folder: string): Corpus {
  const reserved = testFingerprints(folder);
  const isFree = (text: string) => !reserved.has(fingerprint(text));
  const freeItems = (items: RatedItem[]) => items.filter(({ preview }) => isFree(preview.title));
  const freeRows = (...names: string[]) =>
    names
      .flatMap((name) => readPublicSet(folder, name, 'train'))
      .filter(({ text }) => isFree(text));

  // The other public sets are copyleft or state no licence, so their labels are never read here.
  const advice = {
    teaser: freeRows('bait-webis17', 'bait-ta1c-es'),
    viral: freeRows('bait-chakraborty'),
    informative: freeRows('value-crisislex'),
    gloomy: freeRows('cost-tweeteval-emotion'),
    offensive: freeRows('cost-tweeteval-offensive'),
  };
  return { verdicts: freeItems(readVerdicts(folder, 'train')), extra: [], advice };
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
