import { statSync } from 'node:fs';
import { scoreOf, verdictOf } from '@forelook/contract';
import { describe, expect, test } from 'vitest';
import { assessPreview } from '../assess';
import { WEIGHTS_FILE } from '../learned/weights';

const article = (title, more) => assessPreview({ sourceType: 'article', title, ...more });
const video = (title, minutes, sourceType = 'video') =>
  assessPreview({ sourceType, title, host: 'youtube.com', durationSeconds: minutes * 60 });
const verdict = (signals) => verdictOf(scoreOf(signals));

test('the weights stay within 5 MB', () => {
  expect(statSync(WEIGHTS_FILE).size).toBeLessThanOrEqual(5_000_000);
});

test.each([
  ['a tutorial', article('How to set up backups for a PostgreSQL database'), 'worth_it'],
  ['a recipe', article('Roasted carrot and lentil salad'), 'worth_it'],
  ['a lecture', video('Lecture 7: Markov chains', 50), 'worth_it'],
  ['a match report', article('United beat City 2-1 in cup semi-final'), 'maybe_later'],
  ['grim news', article('Two killed as train hits lorry at crossing'), 'maybe_later'],
  ['a tease', article("You won't believe what this bride did next!"), 'skip_it'],
  ['a rage video', video('Pundit OBLITERATES clueless mayor in live meltdown', 30), 'skip_it'],
  ['an empty short', video('bro was not ready 💀💀 #fyp', 0.3, 'short'), 'skip_it'],
])('the verdict on %s', (_, result, expected) => {
  expect(verdict(result)).toBe(expected);
});

describe('Bait', () => {
  test('quotes the hook and marks it in the title', () => {
    const { reasons, baitPhrases } = article('You Won’t Believe the size of this pumpkin');
    expect(reasons.bait).toBe('Holds back the point: “You Won’t Believe”');
    expect(baitPhrases).toEqual(['You Won’t Believe']);
  });

  test('marks a shouted phrase whole', () => {
    const { baitPhrases } = video('My landlord KICKED ME OUT today!!!', 12);
    expect(baitPhrases).toEqual(expect.arrayContaining(['KICKED ME OUT', '!!!']));
  });

  test.each([
    'Miners exposed to coal dust win compensation',
    'WHO and NASA publish air quality data',
    '12 dead after ferry sinks',
    'Timetable changes https://rail.example/times?day=monday',
  ])('finds no hook in “%s”', (title) => {
    expect(article(title).reasons.bait).toMatch(/^Says plainly|no hype/);
  });

  test('a useful piece can wear a bait title', () => {
    const { value, bait } = video('The INSANE mathematics of error-correcting codes!', 18);
    expect(value).toBeGreaterThan(55);
    expect(bait).toBeGreaterThan(35);
  });
});

describe('Cost', () => {
  test.each([
    [video('Bach: Cello Suite No. 1 (Official Audio)', 18), 'An 18-minute video, calm in tone'],
    [
      article('Dozens killed in bombing', { words: 700 }),
      'A 3-minute read on a grim subject: “killed”, “bombing”',
    ],
    [video('Cat meets snow', 0.3, 'short'), 'A short clip that leads into an endless feed'],
  ])('names the length and the strongest strain (%#)', ({ reasons }, expected) => {
    expect(reasons.cost).toBe(expected);
  });

  test('does not pass a paywalled teaser off as the whole length', () => {
    const { reasons } = article('Rates held steady', { words: 90, paywalled: true });
    expect(reasons.cost).toMatch(/^Probably/);
  });
});

describe('languages', () => {
  test.each([
    'Warum die Mieten in den Städten nicht mehr sinken',
    'Pourquoi les abeilles disparaissent dans nos campagnes',
    'Почему небо голубое',
    '新しい図書館が来月開館します',
    'افتتاح مكتبة جديدة في المدينة',
  ])('“%s” gets no confident verdict, and every reason says why', (title) => {
    const result = article(title);
    expect(verdict(result)).toBe('maybe_later');
    for (const reason of Object.values(result.reasons)) expect(reason).toMatch(/not judged/);
  });

  test('unread words make no difference, but length and punctuation do', () => {
    const calm = video('Почему небо голубое', 5);
    expect(video('Рецепт домашнего хлеба на закваске', 5)).toEqual(calm);
    expect(video('Почему небо голубое', 120).cost).toBeGreaterThan(calm.cost + 20);
    expect(video('Почему небо голубое!!! 😱', 5).bait).toBeGreaterThan(calm.bait + 15);
  });

  test.each(['Kubernetes operators in Rust', 'Beyoncé - Halo', 'El Gobierno sube las pensiones'])(
    '“%s” is judged',
    (title) => expect(article(title).reasons.value).not.toMatch(/not judged/),
  );

  test('Spanish bait is told from Spanish news', () => {
    expect(article('No vas a creer lo que encontró en su jardín').bait).toBeGreaterThan(55);
    expect(article('El Gobierno sube las pensiones un 3%').bait).toBeLessThan(30);
  });
});
