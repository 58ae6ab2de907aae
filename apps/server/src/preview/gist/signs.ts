const anyOf = (phrases: string) => phrases.trim().replace(/,\s*/g, '|').replaceAll("'", "['’]");
const anywhere = (phrases: string) => new RegExp(`\\b(?:${anyOf(phrases)})\\b`, 'i');
const opening = (phrases: string) => new RegExp(`^(?:${anyOf(phrases)})(?![\\p{L}-])`, 'iu');

/** About the site or its business, not about the subject. */
const BOILERPLATE = anywhere(`
  subscribe, subscribers? only, newsletter, sign (?:up|in), log in, uses? cookies,
  cookie (?:policy|settings), privacy policy, terms of (?:use|service), all rights reserved,
  affiliate, (?:earn|receive) (?:a |a small )?commissions?, sponsored by, advertisement,
  all times local, share this, (?:click|tap) here, follow (?:us|me), (?:read|learn) more,
  continue reading, enable javascript, your browser, ad.?blocker, getty,
  (?:photo|photograph|image|picture)s? (?:by|credit|courtesy), file photo, pictured,
  non-commercial, originally (?:published|appeared), (?:last|been|was) updated, editor's note,
  our (?:readers|journalism|app), (?:comment|comments|link|links) below, in the comments,
  contact us, leave a comment, promo code, patreon, thanks? (?:you )?for, suscr\\w+, abonn\\w+,
  lee tambi.n, leia tamb.m, lire aussi, lesen sie, leggi anche, veja`);

/** Promises the point, or points elsewhere for it, without making it. */
const TEASER = anywhere(`
  read on, keep (?:reading|scrolling), scroll down, (?:to |^)find out, than you (?:might )?think,
  not what you (?:think|expect),
  here(?:'s| is| are) (?:why|how|what|the|a|some|\\w+ (?:more|of)),
  (?:won't|never|not) (?:believe|guess), (?:happened|happens|did|came|comes) next,
  (?:shock|surprise|amaze) you,
  (?:this|today's|previous) (?:article|post|story|guide|piece|video|episode|list), the following,
  as follows, (?:see|shown|video|chart|table) (?:below|above), let's,
  (?:we|i)(?:'ll| will) (?:show|explain|tell|look|cover|walk|get to), take a look,
  check (?:it )?out, next page, wait (?:until|till|for it),
  you(?:'re| are| may be| might be)(?: probably)? wondering, more on that,
  change[sd]? everything, about to (?:change|learn|discover),
  (?:prepared?|ready) (?:\\w+ )?for what, (?:no one|nobody) (?:expected|tells|talks), little did,
  ha(?:d|ve) (?:\\w+ )?no idea, (?:factors|things) to consider, ^descubr[ae], ^discover, ^learn`);

/** Marks of addresses, code, menus and damaged text. */
const NOT_PROSE =
  /https?:|www\.|[@|{}<>=_©►→•*#\ufffd]|\p{Emoji_Presentation}|\.\.|…|: \w{1,3}\.$|^[^\p{L}\d"“‘'«„「$£€]|^\p{Ll}+\b/u;
const STATEMENT_END = /[.!。।]["”’'»)」』]*$/;

/** Leans on what was said before it. */
const DEPENDENT = opening(`
  he, she, it(?! turn| is \\w+ to), they, his, her, its, their, this, that, these, those, such,
  both, neither, others?, another, but, and, so, or, yet, also, however, instead, still,
  meanwhile, then, later, now, plus, too, again, besides, moreover, furthermore, therefore, thus,
  otherwise, finally, second, third, next, which, in (?:it|fact|addition|other words),
  for (?:example|instance), as a result, after all, of course,
  \\w+ (?:day|week|month|year|decade)s? (?:later|ago|earlier), even so,
  the (?:latter|former|same|other), pero, además, sin embargo, esto, eso, mais, cela, aber, doch,
  dabei, dies, mas, isso`);
const POINTS_BACK = /^[^,]{30,}, this\b/;

/** Takes back or overturns what was said before it. */
const TURN = opening('but, however, yet, instead, pero, sin embargo, aber, doch');

/** Sets a scene before the page comes to its subject. */
const SCENE = opening(
  `if you, when (?:you|she|he), imagine, picture, have you, whether you, in case you`,
);

/** The writer chatting, or a bare remark by someone else. */
const CHATTER = /\b(?:I|[Mm]y|me|[Ww]e all|[Ww]e['’]ve all|for you)\b|!|^["“‘«„]/;

/** Announces the point. */
const REVEAL = anywhere(`
  (?:it|as it|^) ?turn(?:s|ed) out, turn(?:s|ed) out to (?:be|have),
  (?:comes|came|boils) down to, ^in short, the bottom line,
  to (?:her|his|their|my|everyone's) (?:\\w+ )?(?:surprise|amazement|horror|astonishment),
  ^inside\\W+(?:was|were|lay|\\w+ found),
  (?:researchers|scientists|study|doctors|vets?|tests?|experts|she|he|they) (?:\\w+ )?(?:found|discovered|showed|revealed|reali[sz]ed) that,
  (?:the|her|his|their|my) (?:\\w+ )?(?:answer|secret|trick|key|culprit|cause|explanation|solution|fix|truth|catch|mistake|verdict|reason)(?:(?=[:?])| is| was| lies|(?:(?<=reason)| to| of| for| behind| that) .+? (?:is|was))`);

const NEGATION = anywhere(`not, cannot, \\w+n't, never, no, without, den(?:y|ie[sd]), refus\\w+`);
const CAUSE = anywhere('because, due to, caused by, thanks to, porque, debido a');

export function isQuotable(sentence: string): boolean {
  return (
    STATEMENT_END.test(sentence) &&
    isBalanced(sentence) &&
    ![NOT_PROSE, BOILERPLATE, TEASER].some((sign) => sign.test(sentence))
  );
}

/** An odd count means that the sentence was cut out of a longer quotation or aside. */
function isBalanced(sentence: string): boolean {
  return (sentence.match(/["“”„«»()]/g)?.length ?? 0) % 2 === 0;
}

export const isDependent = (sentence: string) =>
  DEPENDENT.test(sentence) || POINTS_BACK.test(sentence);
export const isChatter = (sentence: string) => CHATTER.test(sentence) || SCENE.test(sentence);
export const isTurn = (sentence: string) => TURN.test(sentence);
export const isNegative = (text: string) => NEGATION.test(text);
export const isReveal = (sentence: string) => REVEAL.test(sentence);
export const givesCause = (sentence: string) => CAUSE.test(sentence);
