export interface VocabularyData {
  /** Words with a vector come first, in the order of `vectors`. */
  words: string[];
  /** For each word, 1 if it is mostly written in lower case: neither a name nor an acronym. */
  ordinary: Int8Array;
  vectors: Int8Array;
}

export const VECTOR_SIZE = 96;
/** A stored vector's entries are this many times their real size. */
export const VECTOR_STEPS = 2;

export type Vocabulary = ReturnType<typeof createVocabulary>;

export function createVocabulary({ words, ordinary, vectors }: VocabularyData) {
  const places = new Map(words.map((word, place) => [word, place]));
  return {
    has: (key: string) => places.has(key),
    isOrdinary: (key: string) => ordinary[places.get(key) ?? -1] === 1,
    vectorOf(key: string): Int8Array | undefined {
      const from = (places.get(key) ?? Infinity) * VECTOR_SIZE;
      return from < vectors.length ? vectors.subarray(from, from + VECTOR_SIZE) : undefined;
    },
  };
}
