import type { Hook } from '../causes';
import { COUNTED_UNITS, LIST_NOUNS, LOUD_EMOJI, MILD_HOOKS, STRONG_HOOKS } from '../lexicon/hooks';
import { createPhraseFinder, listPhrases, type Match } from './phrases';
import { isWord, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

export interface HookMatch extends Match<Hook> {
  strong: boolean;
}

const findStrong = createPhraseFinder(STRONG_HOOKS);
const findMild = createPhraseFinder(MILD_HOOKS);
const listNouns = new Set(listPhrases(LIST_NOUNS));
const countedUnits = new Set(listPhrases(COUNTED_UNITS));

const MARK_HOOKS: Record<string, Hook> = { '!': 'punctuation', '?': 'question', '…': 'withholds' };
/** Shorter unknown words in capitals are taken for acronyms. */
const SHOUT_FROM_LETTERS = 7;

export function findPhraseHooks(tokens: Token[]): HookMatch[] {
  return [
    ...findStrong(tokens).map((match) => ({ ...match, strong: true })),
    ...findMild(tokens).map((match) => ({ ...match, strong: false })),
  ];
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
  return tokens
    .filter(({ text }) => /^\p{Lu}[\p{Lu}'’]{2,}$/u.test(text))
    .map((token): HookMatch => {
      return { kind: 'shouts', tokens: [token], strong: vocabulary.isOrdinary(token.key) };
    })
    .filter(({ strong, tokens }) => strong || tokens[0]!.text.length >= SHOUT_FROM_LETTERS);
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
