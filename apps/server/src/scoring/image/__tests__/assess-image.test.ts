import { MAX_REASON_LENGTH, SIGNALS } from '@forelook/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assessImage } from '../assess-image';
import { layoutOf } from '../layout';
import { IMAGE_REASONS, ownReasonsOnly } from '../reasons';

const line = (text, top, size = 0.03) => {
  return { text, top, size, bottom: top + size, left: 0.1, right: 0.9 };
};
const image = (lines, more = {}) => {
  return { lines, illegible: false, pictorial: false, aspect: 1, ...more };
};

describe('the layout', () => {
  it("of a post leads with its text, without the phone's or the app's own words", () => {
    const lines = [
      line('9:41', 0),
      line('Post', 0.1, 0.04),
      line('@harbourline', 0.2),
      line('The ferry is cancelled today', 0.3),
      line('because of high winds.', 0.345),
      line('12 Reposts 1.4K Likes', 0.4),
    ];
    expect(layoutOf(image(lines))).toMatchObject({
      kind: 'post',
      lead: 'The ferry is cancelled today because of high winds.',
      rest: '',
    });
  });

  it('of a page leads with its headline', () => {
    const body = 'The Moon pulls the ocean into two bulges';
    const lines = [line('Science', 0), line('How tides work', 0.1, 0.05), line(body, 0.17)];
    expect(layoutOf(image(lines))).toMatchObject({ kind: 'text', lead: 'How tides work' });
  });

  it('tells a meme, a caption and the cover of a video apart', () => {
    const lines = [line('WHEN THE BUS', 0.02, 0.08), line('IS ON TIME', 0.88, 0.08)];
    const kindOf = (some, aspect) => layoutOf(image(some, { pictorial: true, aspect })).kind;
    expect(kindOf(lines, 1)).toBe('meme');
    expect(kindOf(lines.slice(1), 1)).toBe('caption');
    expect(kindOf(lines.slice(1), 16 / 9)).toBe('video');
  });
});

describe('the assessment', () => {
  it('takes capitals for shouting on a picture, but not in the heading of a page', () => {
    const lines = [line('FIRST AID FOR BURNS', 0.1, 0.08)];
    const baitOf = (pictorial) => assessImage(image(lines, { pictorial })).bait;
    expect(baitOf(true)).toBeGreaterThan(baitOf(false) + 10);
  });

  it('says so when there is writing that it cannot read', () => {
    const german = [line('Der Stadtrat hat sich auf einen neuen Fahrplan geeinigt', 0.1)];
    expect(() => assessImage(image(german))).toThrow(/language/);
    expect(() => assessImage(image([], { illegible: true }))).toThrow(/language/);
  });

  it('judges two large words only if they say what the item is', () => {
    const judge = (text) => assessImage(image([line(text, 0.1, 0.12)], { pictorial: true }));
    expect(judge('WORST PRANK').value).toBeLessThan(25);
    expect(() => judge('MILL LANE')).toThrow(/too little text/);
  });

  it('does not judge a screen of labels', () => {
    const labels = ['Mail', 'Photos', 'Camera', 'Maps', 'Clock', 'Weather', 'Notes'];
    const lines = labels.map((label, row) => line(label, row / 8));
    expect(() => assessImage(image(lines))).toThrow(/too little text/);
  });

  it('gives only our own sentences, whatever the words and wherever they stand', () => {
    const texts = fc.constantFrom(
      'How to read a mortgage statement',
      'You will NEVER guess what she said!!',
      'Three hurt in a crash on the motorway',
    );
    const place = (min, max) => fc.double({ min, max, noNaN: true });
    const lines = fc.array(fc.tuple(texts, place(0, 1), place(0.01, 0.2)), { minLength: 1 });
    const isOwn = (rows, pictorial) => {
      const drawn = rows.map((row) => line(...row));
      const { reasons } = assessImage(image(drawn, { pictorial }));
      return SIGNALS.every((signal) => IMAGE_REASONS[signal].includes(reasons[signal]));
    };
    fc.assert(fc.property(lines, fc.boolean(), isOwn), { seed: 1 });
  });
});

it('has a sentence within the limit for every level of every signal', () => {
  for (let level = 0; level <= 100; level++) {
    const levels = { value: level, bait: level, cost: level };
    const reasons = ownReasonsOnly(levels, { value: 'free', bait: 'text', cost: '' });
    for (const signal of SIGNALS) expect(IMAGE_REASONS[signal]).toContain(reasons[signal]);
  }
  const lengths = Object.values(IMAGE_REASONS).flatMap((all) => all.map(({ length }) => length));
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_REASON_LENGTH);
});
