import { MAX_GIST_LENGTH } from '@forelook/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findGist } from '../find-gist';

const gistOf = (title, blocks, more = {}) =>
  findGist({ sourceType: 'article', title, text: blocks.join('\n'), ...more });

const DEPOT = 'Council approves new bus depot';
const LEAD =
  'The city council approved a bus depot on Mill Road on Tuesday, with chargers for 80 electric vehicles.';

describe('under a plain headline', () => {
  it('quotes the lead and the sentence after it, and no more', () => {
    const second = 'Building starts in March and should take two years.';
    const gist = gistOf(DEPOT, [`${LEAD} ${second} The vote was close, at nine to seven.`]);
    expect(gist).toBe(`${LEAD} ${second}`);
  });

  it.each([
    `${DEPOT}.`,
    'The council has approved a new bus depot, it said today.',
    'Subscribe to our newsletter for every council decision on the bus depot and local transport.',
    'The site of the new bus depot that the council approved is pictured from the railway bridge.',
    'In this article we look at how the council came to approve the new bus depot on Mill Road.',
    'Has the council approved a bus depot that is too small for the growing electric fleet?',
    'See https://example.com/depot for the plans of the bus depot that the council approved.',
  ])('passes over "%s"', (noise) => {
    expect(gistOf(DEPOT, [noise, LEAD, noise])).toBe(LEAD);
    expect(gistOf(DEPOT, [noise])).toBeNull();
  });

  it('brings along the sentence that a pronoun refers to', () => {
    const passage =
      'Members met late on Tuesday evening. They approved a bus depot that will cost the council 12 million over ten budget rounds.';
    expect(gistOf(DEPOT, [passage])).toBe(passage);
  });

  it('never quotes a set-up without the turn that follows it', () => {
    const setUp =
      'The brick depot by the canal was supposed to serve the council for another twenty years.';
    const turn = 'But a survey last winter found its roof unsafe.';
    const title = 'Council plans replacement depot';
    expect(gistOf(title, [setUp, turn])).toBe(`${setUp} ${turn}`);
    expect(gistOf(title, [setUp, 'But will it?'])).toBeNull();
  });

  it('does not answer a denial with what sounds like its opposite', () => {
    expect(gistOf('The bus depot that the council approved is not big enough', [LEAD])).toBeNull();
  });

  it('falls back on a description, unless that was cut short', () => {
    expect(gistOf(DEPOT, [], { description: LEAD })).toBe(LEAD);
    expect(gistOf(DEPOT, [], { description: `${LEAD.slice(0, -10)}...` })).toBeNull();
  });

  it('reads scripts that are written without spaces', () => {
    const lead = '市議会は火曜日、電気自動車八十台分の充電設備を備えたバス車庫の建設を承認した。';
    expect(gistOf('市議会、バス車庫を承認', [lead])).toBe(lead);
  });
});

describe('under a headline that holds back its point', () => {
  const PADDING = [
    'People everywhere have been asking about it for years, and opinions differ widely.',
    'The answer is simpler than you think. Read on to find out.',
  ];

  it.each([
    [
      'This one habit is ruining your sleep',
      'The one habit that is ruining your sleep is drinking coffee after lunch, when caffeine lingers.',
    ],
    [
      'Gardeners swear by this cheap ingredient',
      'The ingredient is ground cinnamon, which keeps mould off young seedlings.',
    ],
    [
      "He bought an old safe. You won't believe what happened next",
      'Inside were 300 silver coins and the deeds to a farm.',
    ],
    [
      'The real reason aeroplane windows are round',
      'Windows are rounded because square corners gather stress and start cracks.',
    ],
    ['She is 104. Doctors hate her', 'Her secret? A daily swim in the sea.'],
    [
      "Here's why cats knead",
      'The explanation is simple. Kittens press on their mother to make the milk flow.',
    ],
  ])('gives the point of "%s"', (title, point) => {
    expect(gistOf(title, [...Array(8).fill(PADDING).flat(), point, 'Share this story!'])).toBe(
      point,
    );
    expect(gistOf(title, PADDING)).toBeNull();
  });

  it('does not pass off the set-up as the answer', () => {
    const setUp =
      'A retired teacher bought an old safe at a village auction for 40 pounds last spring.';
    expect(
      gistOf("He bought an old safe. You won't believe what happened next", [setUp]),
    ).toBeNull();
  });
});

describe('there is no gist', () => {
  it.each(['social', 'image'])('for the source type %s', (sourceType) => {
    expect(gistOf(DEPOT, [LEAD], { sourceType })).toBeNull();
  });

  it('for a list, or for text about something else', () => {
    expect(gistOf('12 things the council approved, from a bus depot up', [LEAD])).toBeNull();
    expect(gistOf('Pruning apple trees in winter', [LEAD])).toBeNull();
  });
});

it('only ever quotes the page, within the limit', () => {
  const word = fc.oneof(
    fc.constantFrom(...LEAD.split(' '), 'It', 'because', 'The reason is', '"', 'Dr.', 'end.', '\n'),
    fc.lorem({ maxCount: 6 }),
    fc.constantFrom('today. The council', 'bus depot'),
  );
  let found = 0;
  const quotes = (title, words) => {
    const text = words.join(' ');
    const gist = gistOf(title, [text]) ?? '';
    if (gist) found++;
    return gist.length <= MAX_GIST_LENGTH && text.replace(/\s+/g, ' ').includes(gist);
  };
  const title = fc.constantFrom(DEPOT, 'Why the council approved a bus depot');
  fc.assert(fc.property(title, fc.array(word, { minLength: 150 }), quotes), { seed: 1 });
  expect(found).toBeGreaterThan(0);
});
