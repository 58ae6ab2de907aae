import { post, video } from '../sample';

const VIDEOS: [channel: string, minutes: number, title: string][] = [
  ['Open Blackboard', 48, 'Probability, lecture 2: Conditional probability and independence'],
  ['Open Blackboard', 26, 'An introduction to the Fourier transform'],
  ['Open Blackboard', 12, 'How compound interest works, with worked examples'],
  ['Spoke & Spanner', 7, 'How to adjust bicycle gears that skip'],
  ['Spoke & Spanner', 4, 'Replacing brake pads: a guide for beginners'],
  ['Load Path', 18, 'How canal locks lift a ship'],
  ['Load Path', 16, 'This skyscraper should NOT be standing'],
  ['Slow Kitchen', 11, 'Red lentil soup recipe with lemon and cumin'],
  ['Slow Kitchen', 5, 'How to sharpen a kitchen knife on a whetstone'],
  ['Hot Mic Nightly', 64, 'Furious caller HUMILIATES panel and storms off live on air'],
  ['Hot Mic Nightly', 37, 'The feud just got SO much worse (they are finished)'],
  ['Hot Mic Nightly', 92, 'They LIED to you! The shocking truth EXPOSED'],
  ['Loop Factory', 24, 'I spent 24 hours in a ball pit and THIS happened'],
  ['Loop Factory', 31, 'Try not to laugh: the craziest fails of the year'],
  ['Gadget Shelf', 14, 'Budget headphones review: six pairs compared'],
  ['Gadget Shelf', 21, 'Unboxing the weirdest gadgets on the internet'],
  ['Harbour Rovers', 9, 'Match highlights: a late winner in the derby'],
  ['Attic Sessions', 28, 'String quartet, live in the old customs house'],
];

const SHORTS: [channel: string, title: string][] = [
  ['Loop Factory', 'POV: your cat hears the fridge open 😂'],
  ['Loop Factory', 'this prank went WAY too far 😳'],
  ['Loop Factory', 'only 1% of people can spot it 👀'],
  ['Slow Kitchen', 'How to dice an onion safely'],
  ['Small Boat School', 'Coiling a rope so that it never tangles'],
  ['Gadget Shelf', 'The secret phone trick nobody tells you about'],
];

const POSTS: [account: string, text: string][] = [
  ['Hilltop Observatory', 'Eyes take about 20 minutes to adapt to the dark. Use a red torch.'],
  ['Hilltop Observatory', 'Clouded out again tonight. The kettle is on.'],
  [
    'Quayside Repair Café',
    'A dripping tap usually needs only a new washer. Here is how to fit one.',
  ],
  ['The Harbour Post', 'The library will open on Sundays from next month.'],
  ['Wake Up Feed', 'If this does not make you FURIOUS, you are part of the problem'],
  ['Wake Up Feed', "What they don't want you to know about your tap water 🧵👇"],
];

/** More items, so that a long history does not repeat itself too soon. */
export const BACK_CATALOGUE = [
  ...VIDEOS.map(([by, minutes, title], i) =>
    video({
      url: `https://www.youtube.com/watch?v=sample-video-${i}`,
      by,
      title,
      seconds: minutes * 60,
    }),
  ),
  ...SHORTS.map(([by, title], i) =>
    video({ url: `https://www.youtube.com/shorts/sample-short-${i}`, by, title, seconds: 45 }),
  ),
  ...POSTS.map(([by, title], i) =>
    post({ url: `https://bsky.app/profile/posts.example/post/sample${i}`, by, title }),
  ),
];
