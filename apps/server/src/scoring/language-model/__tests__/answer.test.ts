import { MAX_REASON_LENGTH, SIGNALS } from '@forelook/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseAnswer } from '../answer';

const level = fc.double({ min: -1e6, max: 1e6, noNaN: true });
const awkward = fc.constantFrom('a', ' ', '\n', '\0', '\ud83d', '😱', '"', '\\', '`');
const reason = fc
  .string({ unit: awkward, maxLength: 200, size: 'max' })
  .map((text) => `A {x} ${text}`);
const reasons = fc.record({ value: reason, bait: reason, cost: reason });
const answer = fc.record({ value: level, bait: level, cost: level, reasons });

it('turns any whole answer, amid any chatter, into one that can be stored', () => {
  const isStorable = (given, before, after) => {
    const parsed = parseAnswer(before + JSON.stringify(given) + after);
    for (const signal of SIGNALS) {
      expect(parsed[signal]).toSatisfy((n) => Number.isInteger(n) && n >= 0 && n <= 100);
      expect(parsed.reasons[signal].length).toBeLessThanOrEqual(MAX_REASON_LENGTH);
      expect(parsed.reasons[signal]).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    }
  };
  fc.assert(fc.property(answer, fc.string(), fc.string(), isStorable), { seed: 1 });
});

it('takes no answer that was cut off, wherever the cut falls', () => {
  const isRefused = (given, cut) => {
    const text = JSON.stringify(given);
    return parseAnswer(text.slice(0, cut % text.length)) === null;
  };
  fc.assert(fc.property(answer, fc.nat(), isRefused), { seed: 1 });
});
