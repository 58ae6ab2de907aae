import fc from 'fast-check';
import { limitEdit } from '../limit-edit';
import { markPhrases } from '../marks';

const seeded = { seed: 7, numRuns: 300 };
const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '😱', 'é'), maxLength: 12 });
const marked = (title, phrases) =>
  markPhrases(title, phrases)
    .map((piece) => (piece.marked ? `[${piece.text}]` : piece.text))
    .join('');

describe('markPhrases', () => {
  it('marks a phrase where it stands as whole words', () => {
    expect(marked('Never the best ever', ['ever'])).toBe('Never the best [ever]');
  });

  it('joins phrases that overlap, and marks punctuation beside a word', () => {
    expect(marked('You will never guess it!!', ['You will never', 'never guess', '!!'])).toBe(
      '[You will never guess] it[!!]',
    );
  });

  it('never changes the title', () => {
    fc.assert(
      fc.property(text, fc.array(text), (title, phrases) => {
        expect(marked(title, phrases).replace(/[[\]]/g, '')).toBe(title);
      }),
      seeded,
    );
  });
});

describe('limitEdit', () => {
  it('counts an emoji as one character', () => {
    expect(limitEdit('', '😱😱😱😱', 3)).toBe('😱😱😱');
  });

  it('keeps the end of a note when too much is pasted into its middle', () => {
    expect(limitEdit('ab', 'aXYZb', 4)).toBe('aXYb');
  });

  it('leaves a full note as it is, wherever more is typed', () => {
    fc.assert(
      fc.property(text, text, text, (head, typed, tail) => {
        const note = head + tail;
        expect(limitEdit(note, head + typed + tail, Array.from(note).length)).toBe(note);
      }),
      seeded,
    );
  });
});
