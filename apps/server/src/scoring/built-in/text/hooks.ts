import type { Hook } from '../causes';
import {
  COUNTED_UNITS,
  LIST_NOUNS,
  LOUD_EMOJI,
  MILD_HOOKS,
  PLAIN_USES,
  STRONG_HOOKS,
} from '../lexicon/hooks';
import { createPhraseFinder, listPhrases, type Match } from './phrases';
import { isWord, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

export interface HookMatch extends Match<Hook> {
  strong: boolean;
}

const findStrong = createPhraseFinder(STRONG_HOOKS);
const findMild = createPhraseFinder(MILD_HOOKS);
const findPlainUses = createPhraseFinder([['plain', PLAIN_USES]]);
const listNouns = new Set(listPhrases(LIST_NOUNS));
const countedUnits = new Set(listPhrases(COUNTED_UNITS));

const MARK_HOOKS: Record<string, Hook> = { '!': 'punctuation', '?': 'question', '…': 'withholds' };
/** Shorter unknown words in capitals are taken for acronyms. */
const SHOUT_FROM_LETTERS = 7;
/** Alone, other words of three letters are too, as WHO and RAM are. */
const SHORT_SHOUT = /^(all|big|but|his|her|new|not|now|omg|one|out|too|way|why|wow|wtf|you)$/;

export function findPhraseHooks(tokens: Token[]): HookMatch[] {
  const plain = new Set(findPlainUses(tokens).flatMap((match) => match.tokens));
  return [
    ...findStrong(tokens).map((match) => ({ ...match, strong: true })),
    ...findMild(tokens).map((match) => ({ ...match, strong: false })),
  ].filter((match) => !match.tokens.every((token) => plain.has(token)));
}

export function findSymbolHooks(tokens: Token[]): HookMatch[] {
  return tokens.flatMap((token, at): HookMatch[] => {
    if (token.kind === 'emoji') {
      return [{ kind: 'emoji', tokens: [token], strong: LOUD_EMOJI.includes(token.key) }];
    }
    const kind = token.kind === 'mark' && MARK_HOOKS[token.key];
    if (!kind) return [];
    const single = { kind, tokens: [token], strong: false };
    const before = tokens[at - 1];
    if (!before || !/^[!?]{2}$/.test(before.key + token.key)) return [single];
    return [single, { kind: 'punctuation', tokens: [before, token], strong: true }];
  });
}

export function findShouts(tokens: Token[], vocabulary: Vocabulary): HookMatch[] {
  const isOrdinary = ({ key }: Token) => vocabulary.isOrdinary(key);
  const shouted = tokens
    .filter(({ text }) => /^\p{Lu}[\p{Lu}'’]{2,}$/u.test(text))
    .filter((token) => isOrdinary(token) || token.text.length >= SHOUT_FROM_LETTERS);
  if (shouted.every(({ key }) => key.length <= 3 && !SHORT_SHOUT.test(key))) return [];
  return shouted.map((token) => ({ kind: 'shouts', tokens: [token], strong: isOrdinary(token) }));
}

/** A count before a list noun, or one that opens the title and is soon followed by a plural. */
export function findList(tokens: Token[]): HookMatch[] {
  for (const [at, count] of tokens.entries()) {
    if (count.kind !== 'number' || !(Number(count.text) > 2 && Number(count.text) <= 101)) continue;
    const following = tokens.slice(at + 1, at + 5);
    const opens = at === 0 || (at === 1 && /^(the|these|top|los|las)$/.test(tokens[0]!.key));
    const noun = following.findIndex(
      ({ key }) => listNouns.has(key) || (opens && /^\w{2,}[^su]s$/.test(key)),
    );
    const isQuantity = following.slice(0, noun + 2).some(({ key }) => countedUnits.has(key));
    const phrase = following.slice(0, noun + 1);
    if (noun >= 0 && !isQuantity && isWord(phrase[0]!)) {
      return [{ kind: 'list', tokens: [count, ...phrase], strong: opens }];
    }
  }
  return [];
}
