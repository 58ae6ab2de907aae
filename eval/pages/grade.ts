import { createHash } from 'node:crypto';
import { z } from 'zod';
import { savedRowSchema, type Outcome } from './saved-pages';

export const labelledRowSchema = savedRowSchema.extend({
  wordsFrom: z.string().optional(),
  expect: z
    .object({
      title: z.string(),
      titleAlso: z.array(z.string()),
      text: z.string(),
      image: z.string(),
      durationSeconds: z.number(),
      words: z.number(),
      noPreview: z.boolean(),
    })
    .partial(),
});
type LabelledRow = z.infer<typeof labelledRowSchema>;

export const MEASURES = [
  'Exact headline',
  "Word count within 25% of people's",
  "Word count within 25% of Readability's",
  'Post text found',
  'Image',
  'Duration',
  'Walls refused',
  'Real pages accepted',
] as const;

export interface Mark {
  measure: (typeof MEASURES)[number];
  right: boolean;
  expected: unknown;
  found: unknown;
}

const comparable = (text = '') =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** A fixed third of the pages, on which no rule is developed. */
export function isHeldBack(file: string): boolean {
  return createHash('sha256').update(file).digest().readUInt32BE() % 3 === 0;
}

/** One mark for each thing that the row's label says. */
export function grade({ expect, wordsFrom }: LabelledRow, { preview, failure }: Outcome): Mark[] {
  const marks: Mark[] = [];
  function mark<T>(
    measure: Mark['measure'],
    expected: T | undefined,
    found: T | undefined,
    agree: (expected: T, found: T) => boolean,
  ) {
    if (expected === undefined) return;
    marks.push({ measure, expected, found, right: found !== undefined && agree(expected, found) });
  }

  mark('Exact headline', expect.title, preview?.title, (title, found) =>
    [title, ...(expect.titleAlso ?? [])].some((right) => comparable(right) === comparable(found)),
  );
  mark(
    `Word count within 25% of ${wordsFrom === 'human' ? "people's" : "Readability's"}`,
    expect.words,
    preview?.words,
    (words, found) => Math.abs(found - words) <= words / 4,
  );
  mark('Post text found', expect.text, preview?.title, (text, title) =>
    [title, preview?.description].some((field) => comparable(field).includes(comparable(text))),
  );
  mark(
    'Image',
    expect.image,
    preview?.imageUrl,
    (image, found) => URL.parse(image)?.href === found,
  );
  mark(
    'Duration',
    expect.durationSeconds,
    preview?.durationSeconds,
    (a, b) => Math.abs(a - b) <= 1,
  );
  marks.push(
    expect.noPreview
      ? { measure: 'Walls refused', right: !preview, expected: 'a refusal', found: preview?.title }
      : {
          measure: 'Real pages accepted',
          right: !failure,
          expected: 'a preview',
          found: failure?.message,
        },
  );
  return marks;
}
