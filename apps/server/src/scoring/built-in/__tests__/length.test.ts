import { expect, test } from 'vitest';
import { basisOf, minutesOf } from '../length';

const article = { sourceType: 'article', title: 'Tides' };
const video = { sourceType: 'video', title: 'Tides' };

test.each([
  ['an article, by its words', { ...article, words: 1610 }, 7],
  ['a few words, as one minute', { ...article, words: 30 }, 1],
  ['a video, by its running time', { ...video, durationSeconds: 2520, words: 90_000 }, 42],
  ['a page with a longer recording', { ...article, words: 80, durationSeconds: 900 }, 15],
  ['an article of unknown length', article, null],
  ['a video of unknown length', { ...video, words: 400 }, null],
  ['a live stream', { ...video, durationSeconds: 600, live: true }, null],
  ['an article cut by a paywall', { ...article, words: 120, paywalled: true }, null],
])('minutes of %s', (_, preview, minutes) => {
  expect(minutesOf(preview)).toBe(minutes);
});

test.each([
  ['a whole article', { ...article, text: 'The Moon pulls.', words: 900 }, 'full_text'],
  ['a paywalled one', { ...article, text: 'The Moon', words: 90, paywalled: true }, 'preview'],
  ['a caption', { ...article, text: 'The Moon.', words: 2 }, 'preview'],
  ['a word count without text', { ...article, words: 900 }, 'preview'],
  ['a video', { ...video, text: 'The Moon pulls.', words: 900 }, 'preview'],
])('basis of %s', (_, preview, basis) => {
  expect(basisOf(preview)).toBe(basis);
});
