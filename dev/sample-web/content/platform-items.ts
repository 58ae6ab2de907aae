import * as scenes from '../art/platform-scenes';
import { post, video } from '../sample';

/** The ids are of a length or form that the platforms never give out, so they hide no real item. */
export const PLATFORM_ITEMS = {
  video: video({
    url: 'https://www.youtube.com/watch?v=sample-puncture',
    by: 'Spoke & Spanner',
    title: 'How to repair a bicycle puncture, step by step',
    description: 'Remove the wheel, find the hole, patch the tube and refit the tyre by hand.',
    seconds: 545,
    drawing: scenes.bicycle,
  }),
  lecture: video({
    url: 'https://www.youtube.com/watch?v=sample-eigenvalues',
    by: 'Open Blackboard',
    title: 'Linear algebra, lecture 4: Eigenvalues and eigenvectors',
    description: 'The characteristic polynomial, diagonalisation and three worked examples.',
    seconds: 2520,
    drawing: scenes.eigenvectors,
  }),
  hypedVideo: video({
    url: 'https://www.youtube.com/watch?v=sample-bridges',
    by: 'Load Path',
    title: 'The INSANE physics of suspension bridges',
    description: 'How cables, towers and anchorages share the load, and what wind does to them.',
    seconds: 850,
    drawing: scenes.bridge,
  }),
  outrageVideo: video({
    url: 'https://www.youtube.com/watch?v=sample-meltdown',
    by: 'Hot Mic Nightly',
    title: 'Host DESTROYS clueless guest in the most brutal meltdown EVER!',
    description: 'They did NOT see this coming. Watch to the end!',
    seconds: 2890,
    drawing: scenes.microphone,
  }),
  short: video({
    url: 'https://www.youtube.com/shorts/sample-bowline',
    by: 'Small Boat School',
    title: 'How to tie a bowline knot',
    description: 'A fixed loop that holds under load and unties easily.',
    seconds: 38,
    drawing: scenes.sailboat,
  }),
  emoji: video({
    url: 'https://www.youtube.com/shorts/sample-dominoes',
    by: 'Loop Factory',
    title: "wait for it 😱🤯 you won't BELIEVE the ending 💀🔥",
    description: '#viral #fyp',
    seconds: 52,
    drawing: scenes.dominoes,
  }),
  post: post({
    url: 'https://bsky.app/profile/observatory.example/post/saturn',
    by: 'Hilltop Observatory',
    title:
      "How to see Saturn's rings: any steady telescope at 30× will show them. Look for the pale yellow point that doesn't twinkle.",
    drawing: scenes.planet,
  }),
  chattyPost: post({
    url: 'https://bsky.app/profile/repaircafe.example/post/saturday',
    by: 'Quayside Repair Café',
    title: 'Busy morning: four toasters, two lamps and one very old radio. Back next Saturday!',
    drawing: scenes.tools,
  }),
  outragePost: post({
    url: 'https://x.com/i/status/99999999999999999999001',
    by: 'Wake Up Feed',
    title: 'This is DISGUSTING and nobody is talking about it. Share before they delete it!!!',
    drawing: scenes.megaphone,
  }),
};
