const COUNT = String.raw`\d[\d.,]{0,12} ?[KMB]? (?:likes?|comments?|views?|votes?|points?|reactions?|shares?|repl(?:y|ies)|followers?|following|posts|threads|talking about this)\b`;
/** `534K likes, 5,064 comments - `. One count alone may be the start of a post's own sentence. */
const COUNTS = new RegExp(
  String.raw`(?<=^|[.|•-] )${COUNT}(?:(?:[,.]| [·•]| and) ${COUNT})+(?: so far on \w+)?(?:\.| [-|·•]|$) ?`,
  'gi',
);
/** What platforms add to a post's text, or write in its place. */
const ADDITIONS = [
  COUNTS,
  new RegExp(String.raw` \| ${COUNT}(?: on \w+)?$`, 'i'),
  /^[\d.,]+[KMB]? Followers\. /,
  /^[\w.]+ on [A-Z][a-z]+ \d{1,2}, \d{4}\.?$/,
  /^Attached: \d+ (?:images?|videos?|audio)(?: · \d+ \w+)* ?/,
  /^Posted (?:in r\/\w+ )?by u\/[\w-]+(?: [-•] ?)?/,
  /^(?:r\/\w+(?: -| on Reddit:)|From the \w+ community on Reddit:?) ?| : r\/\w+$/g,
  /^(?:This Pin was discovered by|Explore this post and more from|Enjoy the videos and music you love,) .*/,
  /^This is ".* on Vimeo, the home for high quality videos.*/,
  /\[contains quote post or other embedded content\]$/,
  /(?: (?:https?:\/\/t\.co|pic\.(?:twitter|x)\.com)\/\w+)+$/,
];
/** `Ann on Instagram: "text"`, in any language, with or without its closing quote. */
const QUOTED_POST = /^(.{1,200}?) ?: ["“„«](?:(.+)["”“»](?:\.(?: .*)?| [/|•] .*)?|(.+))$/;

export function withoutAdditions(text: string): string {
  return ADDITIONS.reduce((rest, addition) => rest.replace(addition, ''), text).trim();
}

/** The post inside a line that a platform built around it, if `isLead` knows its start. */
export function quotedPost(line: string, isLead: (lead: string) => boolean) {
  const [, lead = '', closed, open] = QUOTED_POST.exec(line) ?? [];
  const text = closed ?? open;
  return text && isLead(lead) ? { lead, text } : undefined;
}

export function startsWithCounts(text: string): boolean {
  return text.search(COUNTS) === 0;
}
