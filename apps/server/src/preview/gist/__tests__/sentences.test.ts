import { expect, it } from 'vitest';
import { sentencesOf } from '../sentences';

const split = (text, title = '') => sentencesOf(text, title).map((sentence) => sentence.text);

it.each([
  [['Dr. Lee met J. K. Smith of the U.S. Navy on Jan. 5.', 'They paid $3.50 each.']],
  [['She said: “It is over.”', 'Was it?', 'Yes!']],
  [['Цены выросли.', 'Спрос упал.']],
])('splits %j', (sentences) => {
  expect(split(sentences.join(' '))).toEqual(sentences);
});

it('keeps a name whole that the title spells with a mark', () => {
  const sentence = 'The band Look! Alive plays tonight.';
  expect(split(sentence, 'Look! Alive on tour')).toEqual([sentence]);
});

it.each(['LISBON (Wire) — ', 'SALEM, Ore. (AP) - ', 'NEW DELHI: ', 'Dayton, OH – '])(
  'drops the dateline "%s" and footnote marks',
  (dateline) => {
    expect(split(`${dateline}Rain fell.[1] Rivers rose.[2]`)).toEqual([
      'Rain fell.',
      'Rivers rose.',
    ]);
  },
);

it('leaves out headings, and links no sentences across them', () => {
  const sentences = sentencesOf('Rain fell.\nRivers rose.\nWhat next\nRoads shut. And th', '');
  expect(sentences.map(({ text, next }) => [text, next?.text])).toEqual([
    ['Rain fell.', 'Rivers rose.'],
    ['Rivers rose.', undefined],
    ['Roads shut.', undefined],
  ]);
});
