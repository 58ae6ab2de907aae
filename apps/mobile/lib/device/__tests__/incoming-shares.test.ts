import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';
import { incomingShares } from '../incoming-shares';

const mockPhone = { url: null, payloads: [], events: new EventEmitter() };
function mockListen(name, listener) {
  mockPhone.events.on(name, listener);
  return { remove: () => mockPhone.events.off(name, listener) };
}

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockPhone.url,
  clearInitialURL: () => (mockPhone.url = null),
  addEventListener: (name, listener) => mockListen(name, listener),
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockPhone.payloads,
  clearSharedPayloads: () => (mockPhone.payloads = []),
}));

const LINK = 'https://example.com/a?b=100%25&c=d+e#f';
const link = { shareType: 'url', value: LINK };
const shared = { kind: 'share', text: LINK };

function open(url) {
  mockPhone.url = url;
  mockPhone.events.emit('url', { url });
  mockPhone.events.emit('change', 'active');
}

function share(...payloads) {
  mockPhone.payloads = payloads;
  open('forelook://expo-sharing');
}

function listen() {
  const arrivals = [];
  return { arrivals, stop: incomingShares((incoming) => arrivals.push(incoming)) };
}

beforeEach(() => {
  Object.assign(mockPhone, { url: null, payloads: [], events: new EventEmitter() });
  jest.spyOn(AppState, 'addEventListener').mockImplementation(mockListen);
});

test.each([
  ['share', () => share(link)],
  ['link', () => open(`forelook://check?url=${encodeURIComponent(LINK)}`)],
])('the %s that started the app is delivered once', (kind, start) => {
  start();
  const first = listen();
  first.stop();
  expect(first.arrivals).toEqual([{ kind, text: LINK }]);
  expect(listen().arrivals).toEqual([]);
});

test('each share into the running app is delivered once, even of the same link', () => {
  const { arrivals } = listen();
  share(link);
  share(link);
  expect(arrivals).toEqual([shared, shared]);
});

test('a share that did not open the app is delivered when the user returns', () => {
  const { arrivals } = listen();
  mockPhone.payloads = [link];
  mockPhone.events.emit('change', 'background');
  expect(arrivals).toEqual([]);
  mockPhone.events.emit('change', 'active');
  expect(arrivals).toEqual([shared]);
});

test('the shared item comes before the words that came with it', () => {
  const { arrivals } = listen();
  share({ shareType: 'text', value: 'Seen on news.example' }, link);
  expect(arrivals).toEqual([{ kind: 'share', text: `${LINK}\nSeen on news.example` }]);
});

test("a shared file's path is not taken for a link", () => {
  const { arrivals } = listen();
  share({ shareType: 'file', value: 'file:///notes/example.com.txt' });
  expect(arrivals).toEqual([{ kind: 'share', text: '' }]);
});

test('a web page cannot pass its deep link off as a share', () => {
  const { arrivals } = listen();
  open('forelook://expo-sharing?url=example.com');
  expect(arrivals).toEqual([{ kind: 'link', text: 'example.com' }]);
});

test.each(['forelook://sign-in#id_token=a.b.c', 'forelook://', 'not an address'])(
  'opening "%s" delivers nothing',
  (url) => {
    const { arrivals } = listen();
    open(url);
    expect(arrivals).toEqual([]);
  },
);

test('a share that arrives while nobody listens waits', () => {
  const first = listen();
  first.stop();
  share(link);
  expect(first.arrivals).toEqual([]);
  expect(listen().arrivals).toEqual([shared]);
});
