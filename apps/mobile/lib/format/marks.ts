interface TitlePiece {
  text: string;
  marked: boolean;
}

/** Cuts a title into plain and marked pieces. Phrases that overlap or touch become one mark. */
export function markPhrases(title: string, phrases: string[]): TitlePiece[] {
  const marks = new Array<boolean>(title.length).fill(false);
  for (const phrase of phrases) {
    const start = findPhrase(title, phrase);
    if (start >= 0) marks.fill(true, start, start + phrase.length);
  }

  const pieces: TitlePiece[] = [];
  marks.forEach((marked, index) => {
    const last = pieces.at(-1);
    if (last?.marked === marked) last.text += title.charAt(index);
    else pieces.push({ text: title.charAt(index), marked });
  });
  return pieces;
}

/** Prefers the place where the phrase stands as whole words, so "ever" is not found in "never". */
function findPhrase(title: string, phrase: string): number {
  if (phrase === '') return -1;
  const first = title.indexOf(phrase);
  for (let at = first; at >= 0; at = title.indexOf(phrase, at + 1)) {
    if (!/[\p{L}\p{N}]/u.test(title.charAt(at - 1) + title.charAt(at + phrase.length))) return at;
  }
  return first;
}
