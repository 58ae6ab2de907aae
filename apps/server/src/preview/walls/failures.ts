import { CheckFailure, sourceTypeOf } from '@forelook/contract';

const NO_PREVIEW_MESSAGES = {
  login: 'That page asks you to sign in, so it has no public preview.',
  consent: 'That site shows a consent screen in place of the page.',
  robots: "That site blocks automated readers, so we can't preview it.",
  payment: 'That page is behind a paywall and has no preview.',
  region: "That page isn't available in the region that we read it from.",
  scripts: 'That page only loads in a browser, so it has no preview.',
  empty: 'That page has no title or text to judge it by.',
};

/** What stands in the place of the item. */
export type Wall = keyof typeof NO_PREVIEW_MESSAGES | 'missing' | 'broken';

export function failureAt(url: URL, wall: Wall): CheckFailure {
  if (wall === 'broken') return new CheckFailure('site_error');
  // Platforms answer alike for a private post and for a deleted one.
  if (sourceTypeOf(url) === 'social') return new CheckFailure('no_preview');
  if (wall === 'missing') return new CheckFailure('page_missing');
  return new CheckFailure('no_preview', NO_PREVIEW_MESSAGES[wall]);
}
