import type { SourceType } from '../check';

export interface Platform {
  name: string;
  sourceType: 'video' | 'social';
  /** Each also stands for its subdomains. */
  hosts: string[];
  /** Tried on host, path and query. The first group that matched names the item in any alias. */
  item?: RegExp;
  /** Query parameters that the platform's share button adds. */
  shareParams?: string[];
  /** The public oEmbed address, asked about links that match `item`. */
  oEmbed?: string;
  /** Posts have no headline: the page's title names the author, and its description is the post. */
  untitled?: true;
}

const PLATFORMS: Platform[] = [
  {
    name: 'YouTube',
    sourceType: 'video',
    hosts: ['youtube.com', 'youtu.be', 'youtube-nocookie.com'],
    item: /(?:^youtu\.be\/|\/(?:shorts|embed|live|v|watch)\/|^[^/]+\/(?:watch\w*\/?)?\?(?:.*?&)??v=)(?!videoseries|live_stream)([\w-]+)/,
    shareParams: ['si', 'feature', 'pp', 'app', 'ab_channel'],
    oEmbed: 'https://www.youtube.com/oembed',
  },
  {
    name: 'Vimeo',
    sourceType: 'video',
    hosts: ['vimeo.com'],
    item: /(?:\.com|\/videos?|\/channels\/[^/]+)\/(\d+)(?:[/?]|$)/,
    shareParams: ['share', 'fl', 'fe'],
    oEmbed: 'https://vimeo.com/api/oembed.json',
  },
  {
    name: 'Twitch',
    sourceType: 'video',
    hosts: ['twitch.tv'],
    item: /(?:\/videos\/(?=\d)|\/clip\/|^clips\.twitch\.tv\/(?!embed))([\w-]+)/,
    shareParams: ['tt_content', 'tt_medium', 'sr'],
  },
  {
    name: 'Dailymotion',
    sourceType: 'video',
    hosts: ['dailymotion.com', 'dai.ly'],
    item: /(?:^dai\.ly|\/video)\/([a-z\d]+)/,
    oEmbed: 'https://www.dailymotion.com/services/oembed',
  },
  {
    name: 'TikTok',
    sourceType: 'social',
    hosts: ['tiktok.com'],
    item: /\/(?:video|photo|v)\/(\d+)/,
    shareParams: ['_r', '_t', 'is_from_webapp', 'sender_device', 'lang'],
    oEmbed: 'https://www.tiktok.com/oembed',
    untitled: true,
  },
  {
    name: 'X',
    sourceType: 'social',
    hosts: ['x.com', 'twitter.com'],
    item: /\/status(?:es)?\/(\d+)/,
    shareParams: ['s', 't', 'lang'],
    oEmbed: 'https://publish.twitter.com/oembed',
    untitled: true,
  },
  {
    name: 'Reddit',
    sourceType: 'social',
    hosts: ['reddit.com', 'redd.it'],
    item: /\/comments\/\w+\/[^/?]*(\/\w+)|(?:^redd\.it|\/comments|\/gallery)\/(\w+)/,
    shareParams: ['share_id', 'rdt'],
    oEmbed: 'https://www.reddit.com/oembed',
  },
  {
    name: 'Instagram',
    sourceType: 'social',
    hosts: ['instagram.com', 'instagr.am'],
    item: /\/(?:p|reels?|tv)\/(?!audio\/)([\w-]+)/,
    shareParams: ['hl'],
    untitled: true,
  },
  {
    name: 'Facebook',
    sourceType: 'social',
    hosts: ['facebook.com', 'fb.com', 'fb.watch', 'fb.me'],
    item: /(?:\/(?:posts|videos|photos|reel|permalink)\/(?:[^/?]+\/)?|[?&](?:v|(?:story_)?fbid)=)(\d+|pfbid\w+)(?:[/?&]|$)|\/share\/([prv]\/\w+)/,
    shareParams: ['sfnsn', 'rdid', 'share_url', 'ref'],
    untitled: true,
  },
  {
    name: 'Threads',
    sourceType: 'social',
    hosts: ['threads.com', 'threads.net'],
    item: /\/(?:post|t)\/([\w-]+)/,
    shareParams: ['xmt', 'slof', 'hl'],
    untitled: true,
  },
  {
    name: 'Bluesky',
    sourceType: 'social',
    hosts: ['bsky.app'],
    item: /\/profile\/([^/]+\/post\/\w+)/,
    untitled: true,
  },
  {
    name: 'LinkedIn',
    sourceType: 'social',
    hosts: ['linkedin.com'],
    item: /activity(?:[-:]|%3A)(\d{10,})/,
    shareParams: ['rcm', 'trk', 'trackingid', 'lipi'],
    untitled: true,
  },
  {
    name: 'Mastodon',
    sourceType: 'social',
    hosts: [
      'mastodon.social',
      'mastodon.online',
      'mastodon.world',
      'mstdn.social',
      'mstdn.jp',
      'mas.to',
      'fosstodon.org',
      'hachyderm.io',
      'infosec.exchange',
      'techhub.social',
      'chaos.social',
    ],
    item: /^([^/]+\/(?:@[^/]+|users\/[^/]+\/statuses)\/\d+)/,
    untitled: true,
  },
  {
    name: 'Pinterest',
    sourceType: 'social',
    hosts: ['pinterest.com', 'pin.it'],
    item: /\/pin\/([\w-]+)/,
  },
  { name: 'Rumble', sourceType: 'video', hosts: ['rumble.com'] },
  { name: 'Bilibili', sourceType: 'video', hosts: ['bilibili.com'] },
  { name: 'Tumblr', sourceType: 'social', hosts: ['tumblr.com'], shareParams: ['source'] },
];

/** The host as it is shown: without `www.` or a final dot. */
export function hostOf(url: URL): string {
  return url.hostname.replace(/^www\.(?=.+\.)|\.$/g, '');
}

export function platformOf(url: URL): Platform | undefined {
  const dotted = `.${hostOf(url)}`;
  return PLATFORMS.find(({ hosts }) => hosts.some((host) => dotted.endsWith(`.${host}`)));
}

/** A login page or a click counter carries an item's address in its query, but is not that item. */
const CARRIED_ADDRESS = /=(?:https?(?::|%3A)|\/|%2F)[^&]*/gi;

export const carriesAddress = (url: URL): boolean => url.search.search(CARRIED_ADDRESS) >= 0;

/** The platform's id of the video or post. Channels, profiles and searches have none. */
export function itemIdOf(url: URL): string | undefined {
  const query = url.search.replace(CARRIED_ADDRESS, '');
  const match = platformOf(url)?.item?.exec(hostOf(url) + url.pathname + query);
  return match?.slice(1).find(Boolean);
}

export function sourceTypeOf(url: URL): SourceType {
  const type = platformOf(url)?.sourceType ?? 'article';
  return type === 'video' && url.pathname.includes('/shorts/') ? 'short' : type;
}
