import { expect, test } from 'vitest';
import { assessPreview } from '../assess';

const PLAIN_PAGE = {
  paragraphs: 10,
  headings: 0,
  listItems: 0,
  codeBlocks: 0,
  tables: 0,
  images: 1,
  references: 0,
  shopLinks: 0,
  adSlots: 0,
  autoplay: false,
  endlessFeed: false,
  gallery: false,
  declaredTypes: [],
};
const TEXT = 'We walked along the shore and talked until it grew dark. '.repeat(30);

function assess({ title = 'A week by the sea', text = TEXT, words = 500, ...structure } = {}) {
  return assessPreview({
    sourceType: 'article',
    title,
    description: title,
    text,
    words,
    structure: { ...PLAIN_PAGE, ...structure },
  });
}

test.each([
  ['length', { words: 4000 }],
  ['sections', { headings: 8, listItems: 12 }],
  ['code', { codeBlocks: 5 }],
  ['references', { references: 25 }],
  ['figures', { text: Array.from({ length: 40 }, (_, n) => `It rose ${n}.5 cm.`).join(' ') }],
  ['a lasting topic', { text: `${TEXT} Gravity, orbit, physics, equation, geology, planet.` }],
])('%s in the body raises Value', (_, change) => {
  expect(assess(change).value).toBeGreaterThan(assess().value);
});

test.each([
  ['little text', { words: 60 }],
  ['a gallery', { gallery: true }],
  ['shop links', { shopLinks: 20 }],
  ['filler', { text: `Keep reading. One fan wrote. Another added. Stay tuned. ${TEXT}` }],
])('%s in the body lowers Value', (_, change) => {
  expect(assess(change).value).toBeLessThan(assess().value);
});

test.each([
  [{ gallery: true }, /slideshow/],
  [{ endlessFeed: true }, /endless feed/],
  [{ autoplay: true }, /autoplay/],
  [{ adSlots: 30 }, /ads/],
  [{ text: `${TEXT} A murder, a funeral, the victims, grief, torture and trauma.` }, /grim/],
])('a strain on focus or mood raises Cost and is named (%#)', (change, reason) => {
  const strained = assess({ words: 2000, ...change });
  expect(strained.cost).toBeGreaterThan(assess({ words: 2000 }).cost);
  expect(strained.reasons.cost).toMatch(reason);
});

test('the reason names the substance that agrees with the bar', () => {
  const tutorial = assess({ title: 'Parsing JSON in Rust', codeBlocks: 9, shopLinks: 6 });
  expect(tutorial.reasons.value).toBe('Software know-how, with code samples');
  const pitch = assess({ title: 'Black Friday deals', words: 4000, shopLinks: 40 });
  expect(pitch.reasons.value).toBe('Mostly a sales pitch, with 40 shop links');
});

test('a page that declares itself a recipe counts as one in any language', () => {
  const title = 'Пирог с яблоками';
  expect(assess({ title, declaredTypes: ['Recipe'] }).value).toBeGreaterThan(
    assess({ title }).value + 10,
  );
});

test('a review is not taken for the product that it declares', () => {
  const title = 'A review of three soldering irons';
  const plain = assess({ title }).value;
  expect(assess({ title, declaredTypes: ['Product', 'NewsArticle'] }).value).toBe(plain);
  expect(assess({ title, declaredTypes: ['Product'] }).value).toBeLessThan(plain);
});

test('a page with next to nothing on it is not rated by its title', () => {
  const page = {
    sourceType: 'article',
    title: 'A guide to calculus',
    text: 'Coming soon.',
    words: 2,
  };
  const { value, reasons } = assessPreview(page);
  expect(value).toBeLessThan(45);
  expect(reasons.value).toContain('only about 2 words');
  expect(assessPreview({ ...page, paywalled: true }).value).toBeGreaterThan(60);
});

test('one stray word does not name the subject of a grim story', () => {
  const title = 'Dozens killed in airstrike on market';
  expect(assessPreview({ sourceType: 'article', title }).reasons.value).toMatch(/news/i);
});
