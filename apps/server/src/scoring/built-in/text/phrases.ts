import { tokenize, type Token } from './tokens';

/**
 * Phrases by kind, separated by commas. `{a|b}` offers alternatives, `word~` adds the plural and
 * `word+` adds -s, -ed and -ing. The number 10 stands for any count, and 2000 for any year.
 */
export type Lexicon<Kind> = [kind: Kind, phrases: string][];

export interface Match<Kind> {
  kind: Kind;
  tokens: Token[];
}

interface Branch<Kind> {
  kinds: Set<Kind>;
  next: Map<string, Branch<Kind>>;
}

function expand(pattern: string): string[] {
  const choice = /\{([^{}]*)\}/.exec(pattern);
  if (!choice) return [pattern.replace(/\s+/g, ' ').trim()];
  const [group, options = ''] = choice;
  return options.split('|').flatMap((option) => expand(pattern.replace(group, option)));
}

export function listPhrases(patterns: string): string[] {
  const inflected = patterns
    .replaceAll('~', '{|s}')
    .replaceAll('e+', '{e|es|ed|ing}')
    .replaceAll('+', '{|s|ed|ing}');
  return [...new Set(inflected.split(',').flatMap(expand))].filter(Boolean);
}

/** The finder reports every match, overlapping ones too, so more words never mean fewer matches. */
export function createPhraseFinder<Kind>(lexicon: Lexicon<Kind>) {
  const sprout = (): Branch<Kind> => ({ kinds: new Set(), next: new Map() });
  const root = sprout();
  for (const [kind, patterns] of lexicon) {
    for (const phrase of listPhrases(patterns)) {
      let branch = root;
      for (const { key } of tokenize(phrase)) {
        const child = branch.next.get(key) ?? sprout();
        branch.next.set(key, child);
        branch = child;
      }
      branch.kinds.add(kind);
    }
  }

  return (tokens: Token[]): Match<Kind>[] => {
    const matches: Match<Kind>[] = [];
    tokens.forEach((first, from) => {
      let branch = root.next.get(first.key);
      for (let to = from + 1; branch; to++) {
        for (const kind of branch.kinds) matches.push({ kind, tokens: tokens.slice(from, to) });
        const following = tokens[to];
        branch = following && branch.next.get(following.key);
      }
    });
    return matches;
  };
}
