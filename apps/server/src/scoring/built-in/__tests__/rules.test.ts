import { MAX_REASON_LENGTH, SIGNALS, sourceTypeSchema } from '@forelook/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assessPreview } from '../assess';
import { judgePreview } from '../judge';
import { STOP_WORDS } from '../lexicon/function-words';
import { MILD_HOOKS, STRONG_HOOKS } from '../lexicon/hooks';
import { MOODS } from '../lexicon/moods';
import { listPhrases } from '../text/phrases';
import { TOPICS } from '../text/wording';

fc.configureGlobal({ seed: 7, numRuns: 400 });

const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
const phraseOf = (lexicon) => oneOf(lexicon.flatMap(([, phrases]) => listPhrases(phrases)));

const hype = phraseOf([...STRONG_HOOKS, ...MILD_HOOKS]);
const piece = fc.oneof(
  { weight: 4, arbitrary: phraseOf([...TOPICS, ...MOODS]) },
  { weight: 3, arbitrary: oneOf([...STOP_WORDS]) },
  hype,
  oneOf(['17', '2024', '-', '?', '…', '🙂', 'NASA', 'Zürich', 'Привет', '東京']),
);
const title = fc.array(piece, { minLength: 1, maxLength: 12 }).map((pieces) => pieces.join(' '));
const item = fc.record(
  {
    sourceType: oneOf(sourceTypeSchema.options),
    title,
    description: title,
    host: oneOf(['youtube.com', 'en.wikipedia.org', 'tiktok.com', 'blog.example']),
  },
  { requiredKeys: ['sourceType', 'title'] },
);

test('adding hype to a title never lowers Bait', () => {
  const hyped = oneOf([
    (text, phrase) => `${phrase}: ${text}`,
    (text, phrase) => `${text} (${phrase.toUpperCase()})`,
    (text, phrase) => `${text}. ${phrase}!`,
    (text) => `${text}!!!`,
    (text) => `🔥 ${text} 😱`,
    (text) => text.toUpperCase(),
  ]);
  fc.assert(
    fc.property(item, hype, hyped, (preview, phrase, add) => {
      const after = judgePreview({ ...preview, title: add(preview.title, phrase) });
      expect(after.bait).toBeGreaterThanOrEqual(judgePreview(preview).bait);
    }),
  );
});

test('longer never lowers the time part, or Cost as a whole', () => {
  const length = fc.integer({ min: 1, max: 100_000 });
  const timePart = ({ causes }) => causes.cost.find(({ kind }) => kind === 'time').points;
  fc.assert(
    fc.property(item, oneOf(['words', 'durationSeconds']), length, length, (preview, by, a, b) => {
      const shorter = judgePreview({ ...preview, [by]: a });
      const longer = judgePreview({ ...preview, [by]: a + b });
      expect(timePart(longer)).toBeGreaterThanOrEqual(timePart(shorter));
      expect(longer.cost).toBeGreaterThanOrEqual(shorter.cost);
    }),
  );
});

test('any text gets whole signals, short reasons and only quotes that it holds', () => {
  const text = fc.oneof(title, fc.string({ unit: 'binary', maxLength: 400 }));
  fc.assert(
    fc.property(item, text, (rest, anyTitle) => {
      const preview = { ...rest, title: anyTitle };
      const result = assessPreview(preview);
      const source = `${preview.title} ${preview.description}`.replace(/\s+/g, ' ');
      for (const signal of SIGNALS) {
        const reason = result.reasons[signal];
        expect(result[signal]).toSatisfy((n) => Number.isInteger(n) && n >= 0 && n <= 100);
        expect(reason.length).toSatisfy((n) => n > 5 && n <= MAX_REASON_LENGTH);
        for (const [, quote] of reason.matchAll(/“([^“”]+)”/g)) {
          expect(source).toContain(quote);
          expect(STOP_WORDS.has(quote.toLowerCase())).toBe(false);
        }
      }
      for (const phrase of result.baitPhrases) expect(preview.title).toContain(phrase);
      if (result.bait <= 35) expect(result.baitPhrases).toEqual([]);
    }),
  );
});

test.each([
  ['curly quotes', 'You won’t believe this café’s menu'],
  ['odd spacing', "  You\u00a0won't  believe this\ncafé's menu "],
  ['decomposed accents', "You won't believe this cafe\u0301's menu"],
  ['invisible characters', "You won't be\u00adlieve this café's me\u200bnu"],
])('a title with %s scores like the clean one', (_, pasted) => {
  const { value, bait, cost } = judgePreview({
    sourceType: 'article',
    title: "You won't believe this café's menu",
  });
  expect(judgePreview({ sourceType: 'article', title: pasted })).toMatchObject({
    value,
    bait,
    cost,
  });
});
