import { reply } from '../../../apps/server/test/support/loopback-web';
import { snail } from '../art/article-scenes';
import { article, type Sample } from '../sample';

const HTML = { 'content-type': 'text/html; charset=utf-8' };
const SLOW_PAGE_MS = 5000;

const slow = article({
  url: 'https://fieldnotes.example/slow',
  by: 'Field Notes',
  title: 'How a garden snail moves',
  description: 'One foot, a wave of muscle and a remarkable glue.',
  text: 'snail.html',
  drawing: snail,
});

/** Links that fail, or take their time. */
export const TROUBLES = {
  privatePost: {
    url: 'https://www.instagram.com/p/sample-private-post/',
    page: '<!doctype html><title>Instagram</title><div id="root"></div>',
  },
  wall: {
    url: 'https://guarded.example/story',
    page: reply(
      403,
      HTML,
      '<!doctype html><title>Just a moment...</title><p>Enable JavaScript and cookies to continue</p>',
    ),
  },
  missing: {
    url: 'https://harbourpost.example/missing',
    page: reply(404, HTML, '<!doctype html><title>Page not found</title>'),
  },
  slow: {
    ...slow,
    page(request, response) {
      setTimeout(reply(200, HTML, slow.page), SLOW_PAGE_MS, request, response).unref();
    },
  },
  hanging: { url: 'https://silent.example/hangs', page: () => undefined },
} satisfies Record<string, Sample>;
