export interface Sentence {
  text: string;
  /** The sentence just before it in the same paragraph. */
  previous?: Sentence;
  /** The sentence that follows it with nothing between them, in this paragraph or the next. */
  next?: Sentence;
}

const SENTENCE_END = /[.!?…؟।]["”’'»)]{0,3}(?=$| [^\p{Ll}\d–—-])|[。！？][」』”]?/gu;
/** Initials, and the short forms that usually come before a name. */
const ABBREVIATION =
  /(?:^|[\s(."“/-])(?:\p{L}|Mrs?|Ms|Dra?|[Pp]rof|St|Sra?|Jr|Sen|Rep|Gov|Gen|Lt|Col|Sgt|Capt|Rev|Mt|Inc|Co|Corp|Ltd|Bros|vs|Fig|bzw|ca)$/u;
const FOOTNOTE_MARK = /\[(?:\d{1,3}|[a-z]|note \d+|citation needed)\]/g;
/** "LISBON (Agency) —" before the first sentence of a report. */
const DATELINE =
  /^(?:[^.!?]{0,40}?(?:\.[^.!?]{0,12})?\([\p{L} ]{2,20}\)|\p{Lu}{3}[\p{Lu} ]{0,20}(?:, [\p{L}. ]{2,20})?|\p{Lu}[\p{L} ]{2,20}, \p{Lu}(?:\p{Lu}|\p{Ll}{1,4}\.)(?:, [\p{L} ]{2,20})?)(?: ?[—–] ?| --? |: )(?=\p{Lu})/u;

/** The whole sentences of a text with one block a line. Headings and cut-off ends are left out. */
export function sentencesOf(text: string, title: string): Sentence[] {
  const sentences: Sentence[] = [];
  let last: Sentence | undefined;
  for (const line of text.split('\n')) {
    const block = line.replace(FOOTNOTE_MARK, '').replace(DATELINE, '').trim();
    let start = 0;
    for (const { index, 0: mark } of block.matchAll(SENTENCE_END)) {
      const end = index + mark.length;
      if (end < block.length && runsOn(block, index, title)) continue;

      const sentence = { text: block.slice(start, end).trim(), previous: start ? last : undefined };
      if (last) last.next = sentence;
      sentences.push(sentence);
      last = sentence;
      start = end;
    }
    if (start < block.length) last = undefined;
  }
  return sentences;
}

/** The mark closes a short form, or belongs to a name that the title spells the same way. */
function runsOn(block: string, mark: number, title: string): boolean {
  const from = (back: number) => Math.max(0, mark - back);
  return (
    (block.startsWith('. ', mark) && ABBREVIATION.test(block.slice(from(6), mark))) ||
    title.includes(block.slice(from(2), mark + 4))
  );
}
