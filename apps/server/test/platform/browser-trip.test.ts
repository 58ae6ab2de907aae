import { expect, test } from 'vitest';
import { useProviders } from './use-providers';

const { server } = await useProviders();

const REQUEST = { provider: 'apple', state: 'k3Fz9', nonce: 'ab'.repeat(32) };
const start = (query) =>
  server.get(`/auth/platform/start?${new URLSearchParams({ ...REQUEST, ...query })}`);

async function handedBack(form) {
  const { status, headers } = await server.post('/auth/platform/return', new URLSearchParams(form));
  const [address, fragment] = headers.get('location').split('#');
  expect([status, address]).toEqual([303, 'forelook://sign-in']);
  return Object.fromEntries(new URLSearchParams(fragment));
}

test.each([
  ['apple', 'response_type=code%20id_token&scope=email'],
  ['google', 'response_type=id_token&scope=openid%20email'],
])(
  'the browser goes to %s, which is told to return only to this server',
  async (provider, asked) => {
    const { status, headers } = await start({ provider, redirect_uri: 'https://example.com' });
    const page = new URL(headers.get('location'));
    expect([status, page.pathname]).toEqual([303, `/${provider}/auth/authorize`]);
    expect(page.search).toContain(asked);
    expect(Object.fromEntries(page.searchParams)).toMatchObject({
      redirect_uri: 'https://api.forelook.test/auth/platform/return',
      response_mode: 'form_post',
      state: REQUEST.state,
      nonce: REQUEST.nonce,
    });
  },
);

test.each([{ provider: 'other' }, { state: 'a\r\nb' }, { nonce: 'not hashed' }])(
  'a start with %j is refused',
  async (query) => {
    expect((await start(query)).status).toBe(400);
  },
);

test('the answer goes to the app, without what the app has no use for', async () => {
  const answer = { state: 'k3Fz9', id_token: 'a.b.c', code: 'once' };
  const extras = { user: '{"email":"name@example.com"}', redirect_uri: 'https://example.com' };
  expect(await handedBack({ ...answer, ...extras })).toEqual(answer);
});

test('a refusal goes to the app too, and its words stay text', async () => {
  const refusal = { state: 'k3Fz9', error: 'denied&id_token=x#\r\nset-cookie: é' };
  expect(await handedBack(refusal)).toEqual(refusal);
});
