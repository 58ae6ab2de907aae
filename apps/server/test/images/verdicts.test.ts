import { scoreOf, SIGNALS, verdictOf } from '@forelook/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createScorer } from '../../src/scoring/create-scorer';
import { IMAGE_REASONS } from '../../src/scoring/image/reasons';
import { draw, ground, lines, PHOTO, sample } from './drawings';

const scorer = createScorer();
afterAll(() => scorer.close());

const assess = async (bytes) => scorer.scoreImage(await bytes, new AbortController().signal);
const verdictOn = async (bytes) => verdictOf(scoreOf(await assess(bytes)));
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } }).png();

const TEASER = "You won't believe what this celebrity did next!";

describe('the built-in model', () => {
  it('says to skip a shouting thumbnail, in words of its own', async () => {
    const assessment = await assess(sample('thumbnail'));
    expect(verdictOf(scoreOf(assessment))).toBe('skip_it');
    expect(assessment).toMatchObject({ baitPhrases: [], scorer: 'built_in' });
    for (const signal of SIGNALS)
      expect(IMAGE_REASONS[signal]).toContain(assessment.reasons[signal]);
  });

  it('puts an infographic above a teasing post, light or dark, and above a meme', async () => {
    const infographic = await assess(sample('infographic'));
    expect(infographic.reasons.value).toMatch(/figures/);
    for (const name of ['post-light', 'post-dark', 'meme']) {
      expect(scoreOf(await assess(sample(name)))).toBeLessThan(scoreOf(infographic) - 20);
    }
  });

  it.each(['white', 'yellow', 'lime'])('reads %s lettering over a photograph', async (fill) => {
    const words = lines(['WORST PRANK', 'GONE WRONG'], { size: 120, fill });
    expect(await verdictOn(draw(1280, 720, PHOTO, words).toBuffer())).toBe('skip_it');
  });

  it('goes by the words, so large lettering alone is no bait', async () => {
    const words = lines(['Linear algebra', 'Lecture 4: Eigenvalues'], { size: 80, fill: 'white' });
    expect(await verdictOn(draw(1280, 720, PHOTO, words).toBuffer())).toBe('worth_it');
  });

  it.each(['png', 'webp', 'gif', 'avif'])('reads one cropped line, as %s', async (format) => {
    const strip = draw(900, 56, ground('white'), lines([TEASER])).toFormat(format);
    expect(await verdictOn(strip.toBuffer())).toBe('skip_it');
  });

  it.each(['black', 'white'])('reads %s text on a transparent ground', async (fill) => {
    const sticker = draw(900, 200, lines([TEASER], { fill })).png();
    expect(await verdictOn(sticker.toBuffer())).toBe('skip_it');
  });

  it('turns a sideways photo upright', async () => {
    const turned = await sharp(await sample('thumbnail'))
      .rotate(-90)
      .toBuffer();
    const sideways = sharp(turned).withMetadata({ orientation: 6 });
    expect(await verdictOn(sideways.toBuffer())).toBe('skip_it');
  });
});

describe('an image that cannot be judged', () => {
  it.each([
    ['a photograph', draw(900, 700, PHOTO)],
    ['a street sign in one', draw(900, 700, PHOTO, lines(['Mill Lane'], { fill: 'white' }))],
    ['a single pixel', blank(1, 1)],
    ['a long thread of pixels', blank(60_000, 2)],
  ])('fails as unreadable: %s', async (_kind, image) => {
    await expect(assess(image.toBuffer())).rejects.toMatchObject({ code: 'image_unreadable' });
  });

  it('names too many pixels, and damage', async () => {
    await expect(assess(blank(4000, 3500).toBuffer())).rejects.toThrow(/13 megapixels/);
    await expect(assess((await sample('meme')).subarray(0, 200))).rejects.toThrow(/damaged/);
  });
});
