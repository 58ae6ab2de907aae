import type { Signals } from '@forelook/contract';

/** What an item is, or is about. */
export type Topic =
  | 'how_to'
  | 'recipe'
  | 'lesson'
  | 'explainer'
  | 'research'
  | 'reference'
  | 'analysis'
  | 'programming'
  | 'science'
  | 'health'
  | 'money'
  | 'history'
  | 'craft'
  | 'advice'
  | 'technology'
  | 'business'
  | 'politics'
  | 'news'
  | 'incident'
  | 'review'
  | 'interview'
  | 'opinion'
  | 'culture'
  | 'music'
  | 'travel'
  | 'sport'
  | 'gaming'
  | 'screen'
  | 'promotion'
  | 'easy_money'
  | 'light_list'
  | 'gossip'
  | 'stunt'
  | 'quiz'
  | 'joke'
  | 'cute'
  | 'rant'
  | 'personal';

/** What the full text adds to Value, or takes from it. */
export type BodyTrait =
  | 'depth'
  | 'structure'
  | 'specifics'
  | 'code'
  | 'references'
  | 'thin'
  | 'filler'
  | 'gallery'
  | 'shop_links';

/** A way in which a title pulls. */
export type Hook =
  | 'withholds'
  | 'oversells'
  | 'provokes'
  | 'urges'
  | 'flatters'
  | 'list'
  | 'question'
  | 'shouts'
  | 'punctuation'
  | 'emoji';

export type Mood = 'anger' | 'distress' | 'fear' | 'envy';

/** `feed` is the platform around a short or a post; `endless_feed` is found on the page itself. */
export type Distraction = 'feed' | 'endless_feed' | 'autoplay' | 'ads' | 'slideshow';

/** `wording` is what the model has learned of single words in the title. */
export interface CauseKinds {
  value: Topic | BodyTrait | 'wording' | 'site';
  bait: Hook | 'wording';
  cost: Mood | Distraction | 'time';
}

export interface Cause<Kind> {
  kind: Kind;
  /** Roughly how far it moved the signal, up or down. */
  points: number;
  /** The item's own words behind it, letter for letter. No other field holds any of its text. */
  quotes: string[];
}

export interface Judgement extends Signals {
  /** False when there are no words, or the model has not learned their language. */
  wordingJudged: boolean;
  /** Strongest first. */
  causes: { [S in keyof CauseKinds]: Cause<CauseKinds[S]>[] };
}
