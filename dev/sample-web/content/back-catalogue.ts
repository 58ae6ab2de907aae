import { catInBox } from '../art/article-scenes';
import * as scenes from '../art/platform-scenes';
import type { Drawing } from '../art/shapes';
import { post, video } from '../sample';

/** A video's length in minutes, or the other kinds of item. */
type Kind = number | 'short' | 'post';

const ITEMS: [Kind, by: string, title: string, Drawing?][] = [
  [16, 'Load Path', 'This bridge should NOT be standing', scenes.bridge],
  [7, 'Spoke & Spanner', 'How to adjust bicycle gears that skip', scenes.bicycle],
  ['short', 'Loop Factory', 'this chain reaction went WAY too far 😳', scenes.dominoes],
  ['post', 'Hilltop Observatory', 'Saturn through the old refractor last night.', scenes.planet],
  [64, 'Hot Mic Nightly', 'Furious caller HUMILIATES panel live on air', scenes.microphone],
  ['short', 'Small Boat School', 'Coiling a rope so that it never tangles', scenes.sailboat],
  [26, 'Open Blackboard', 'An introduction to matrix transformations', scenes.eigenvectors],
  ['post', 'Quayside Repair Café', 'How to fit a new washer to a dripping tap', scenes.tools],
  ['post', 'Wake Up Feed', 'If this does not make you FURIOUS, nothing will', scenes.megaphone],
  ['short', 'Loop Factory', 'POV: your cat hears the fridge open 😂', catInBox],
  [11, 'Slow Kitchen', 'Red lentil soup recipe with lemon and cumin'],
  [37, 'Hot Mic Nightly', 'The feud just got SO much worse (they are finished)'],
  [14, 'Gadget Shelf', 'Budget headphones review: six pairs compared'],
  [48, 'Open Blackboard', 'Probability, lecture 2: Conditional probability and independence'],
  ['post', 'The Harbour Post', 'The library will open on Sundays from next month.'],
  [24, 'Loop Factory', 'I spent 24 hours in a ball pit and THIS happened'],
  [18, 'Load Path', 'How canal locks lift a ship'],
  ['short', 'Slow Kitchen', 'How to dice an onion safely'],
  [9, 'Harbour Rovers', 'Match highlights: a late winner in the derby'],
  [92, 'Hot Mic Nightly', 'They LIED to you! The shocking truth EXPOSED'],
  [12, 'Open Blackboard', 'How compound interest works, with worked examples'],
  ['post', 'Hilltop Observatory', 'Clouded out again tonight. The kettle is on.'],
  [28, 'Attic Sessions', 'String quartet, live in the old customs house'],
  ['short', 'Gadget Shelf', 'The secret phone trick nobody tells you about'],
  [4, 'Spoke & Spanner', 'Replacing brake pads: a guide for beginners'],
  ['post', 'Wake Up Feed', "What they don't want you to know about your tap water 🧵👇"],
  [5, 'Slow Kitchen', 'How to sharpen a kitchen knife on a whetstone'],
  [21, 'Gadget Shelf', 'Unboxing the weirdest gadgets on the internet'],
  ['short', 'Loop Factory', 'only 1% of people can spot it 👀'],
  [31, 'Loop Factory', 'Try not to laugh: the craziest fails of the year'],
];

/** The platform items of seeded histories, newest first. */
export const BACK_CATALOGUE = ITEMS.map(([kind, by, title, drawing], i) => {
  const [item, id] = [{ by, title, drawing }, `samplearchive${i}`];
  if (kind === 'post')
    return post({ ...item, url: `https://bsky.app/profile/posts.example/post/${id}` });
  return kind === 'short'
    ? video({ ...item, url: `https://www.youtube.com/shorts/${id}`, seconds: 45 })
    : video({ ...item, url: `https://www.youtube.com/watch?v=${id}`, seconds: kind * 60 });
});
