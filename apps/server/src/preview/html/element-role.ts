export type Attributes = Record<string, string | undefined>;

/**
 * What an element's markup suggests that it holds. `body` is declared to be the item's text, and
 * `content` is named like it. Those after `clutter` are kinds of it.
 */
export type Role = 'plain' | 'body' | 'content' | 'clutter' | 'comments' | 'byline' | 'ad' | 'feed';

const words = (list: string) =>
  new RegExp(`(?:^|[^a-z\\d])(?:${list.trim().split(/\s+/).join('|')})(?!\\d*[a-z])`);

/** The first row that matches a class or id decides. */
const ROLES_BY_NAME: [Role, RegExp][] = [
  ['feed', words('taboola outbrain revcontent mgid zergnet infinite-?scroll endless-?scroll')],
  ['ad', words('ads? advert advertisement advertising adsbygoogle ad(?:slot|unit|box) dfp')],
  ['comments', words('comments? commentlist disqus respond replies kommentare? coment[a-z]+ios')],
  [
    'clutter',
    words(`nav navbar navigation menu breadcrumbs? pagination pager masthead sidebar aside rail footer
      toolbar share sharing sharedaddy social related relatedposts recommend[a-z]* recirc[a-z]*
      trending popular most-read read-more more-stories teasers? promo sponsor(?:ed)? newsletter
      subscribe signup login cookies? consent gdpr modal popup bio meta tags caption
      credits? copyright disclaimer disclosure toc navbox reflist printfooter sr-only
      visually-?hidden screen-reader-text`),
  ],
  ['byline', words('byline author')],
  ['content', words('(?:article|entry|post|story|blog|markdown|news)[-_]*(?:body|content|text)')],
];

/** Classes that describe a state, a layout or a topic: `has-sidebar`, `tag-social`, `md:nav`. */
const INCIDENTAL_NAME =
  /^(?:tag|category|topic|is|js-has)[-_]|(?:^|[-_])(?:has|with|without|no|and)[-_]|[:[]/;
const CLUTTER_TAGS = new Set([
  'nav',
  'aside',
  'header',
  'footer',
  'dialog',
  'figcaption',
  'noscript',
  'form',
]);
const CLUTTER_ARIA = /^(?:navigation|complementary|contentinfo|banner|dialog|alertdialog|menu)$/;
const HIDING_STYLE = /display:\s*none|visibility:\s*hidden/;
/** Hidden only until React's stream places it, or until the reader unfolds it. */
const SHOWN_LATER = /^(?:S:\w+|until-found)$/;
const MAX_NAME_LENGTH = 400;

function roleOfNames(names: string): Role {
  const telling = names
    .slice(0, MAX_NAME_LENGTH)
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .toLowerCase()
    .split(' ')
    .filter((name) => !INCIDENTAL_NAME.test(name))
    .join(' ');
  return ROLES_BY_NAME.find(([, pattern]) => pattern.test(telling))?.[0] ?? 'plain';
}

/** A page repeats its class names many times over, so each judge remembers those of one page. */
export function createRoleJudge(): (tag: string, attributes: Attributes) => Role {
  const known = new Map<string, Role>();
  function named(names: string | undefined): Role | undefined {
    if (!names) return undefined;
    let role = known.get(names);
    if (!role) known.set(names, (role = roleOfNames(names)));
    return role === 'plain' ? undefined : role;
  }

  return (tag, { class: classes, id, itemprop, slot, role: aria, style, hidden }) => {
    if (tag === 'html' || tag === 'body' || tag === 'main') return 'plain';
    if (itemprop?.includes('articleBody') || slot === 'text-body') return 'body';
    // A heading's id repeats its words, whatever they are about.
    const ownName = tag.includes('-') ? tag : /^h\d$/.test(tag) ? undefined : id;
    const role = named(classes) ?? named(ownName);
    if (role && role !== 'content') return role;
    const isHidden =
      hidden === undefined
        ? style !== undefined && HIDING_STYLE.test(style)
        : !SHOWN_LATER.test(id ?? hidden);
    const isClutter = CLUTTER_TAGS.has(tag) || (aria !== undefined && CLUTTER_ARIA.test(aria));
    return isHidden || isClutter ? 'clutter' : (role ?? 'plain');
  };
}

export function isClutter(role: Role): boolean {
  return role !== 'plain' && role !== 'body' && role !== 'content';
}
