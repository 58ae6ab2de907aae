import { apiErrorSchema } from '@forelook/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { GOOD_BODIES, pathsOwnedBy, routesOf } from './support/routes';
import { useServer } from './support/use-server';

const server = useServer();

/** As JSON text, since some of these cannot be written from a value. */
const ODD_JSON = [
  ...['null', 'true', '[]', '{}', '""', '-1', '1.5', '1e999', '99999999999999999999', '2147483648'],
  ...['"a\\u0000b"', '"\\ud800"', '"https://example.com/%00\\u0000\\udc00?\\u0000#/\\u0000"'],
  ...['"0000-01-01T00:00:00Z"', '"9999-12-31T23:59:59-23:59"', '"2027-02-30T00:00:00Z"'],
  ...['{"__proto__":{"a":1}}', '{"toString":1}', '"__proto__"', `"${'x'.repeat(30_000)}"`],
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  ...fc.sample(fc.json({ stringUnit: 'binary' }), { seed: 8, numRuns: 10 }),
];

const cursorOf = (state) => Buffer.from(JSON.stringify(state)).toString('base64url');
const ODD_TEXT = [
  ...['', '%00', '%ED%A0%80', '%', '%25_', '-1', '1e99', 'x'.repeat(4000), '..%2F..', "'%3B--"],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...[[9e15, 'a'], [-1, 'a'], [1, '\0'], null, { version: 1e15 }].map(cursorOf),
  ...fc.sample(fc.string({ unit: 'binary' }), { seed: 8, numRuns: 6 }).map(encodeURIComponent),
];

function expectNoFault({ status, body }, request) {
  const label = request.slice(0, 200);
  // With no store set up, a well-formed receipt is rightly unavailable.
  if (body?.code !== 'billing_unavailable') expect(status, label).toBeLessThan(500);
  if (status >= 400) expect(apiErrorSchema.strict().safeParse(body).success, label).toBe(true);
}

/** Each route with a user of its own, since some routes end the session or delete the ids. */
async function* eachRoute(wanted) {
  for (const route of routesOf(server).filter(wanted)) {
    const user = await server.signIn({ plus: true });
    yield { ...route, user, url: (await pathsOwnedBy(user))(route.path) };
  }
}

describe('no fault comes of', () => {
  it('an odd body, or an odd value in any field', { timeout: 180_000 }, async () => {
    for await (const { method, url, name, user } of eachRoute(({ method }) => method !== 'GET')) {
      const good = GOOD_BODIES[name] ?? {};
      const holes = Object.keys(good).map((field) => JSON.stringify({ ...good, [field]: 'HOLE' }));
      for (const template of ['"HOLE"', ...holes]) {
        for (const odd of ODD_JSON) {
          const body = template.replace('"HOLE"', () => odd);
          expectNoFault(await user.send(method, url, body), `${name} ${body}`);
        }
      }
    }
  });

  it('an odd value for any query parameter or id', async () => {
    const { paths } = (await server.get('/openapi.json')).body;
    const parametersOf = ({ method, path }) =>
      paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()].parameters ?? [];

    for await (const route of eachRoute((route) => parametersOf(route).length > 0)) {
      for (const { name, in: place } of parametersOf(route)) {
        for (const odd of [...ODD_TEXT, `a&${name}=b`]) {
          const url =
            place === 'path'
              ? route.path.replace(`:${name}`, () => odd)
              : `${route.url}?${name}=${odd}`;
          expectNoFault(await route.user.send(route.method, url), `${route.method} ${url}`);
        }
      }
    }
  });

  it.each([
    ['application/json', '{"url":', 'invalid_request'],
    ['application/json', '', 'invalid_request'],
    ['application/json', `{"url":"${'x'.repeat(70_000)}"}`, 'body_too_large'],
    ['text/plain', 'https://example.com', 'invalid_request'],
    ['application/xml', '<url/>', 'invalid_request'],
    ['multipart/form-data', 'no boundary', 'invalid_request'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\ncut short',
      'invalid_request',
    ],
  ])('unreadable body %#, sent as %s', async (type, body, code) => {
    const user = await server.signIn({ plus: true });
    for (const path of ['/checks', '/checks/image']) {
      const answer = await user.post(path, body, { headers: { 'content-type': type } });
      expect(answer.body.code, path).toBe(code);
    }
  });

  it.each([
    [{ provider: 'apple', identityToken: 'a.b.c' }, 'nonce'],
    [[], 'JSON object'],
  ])('%j is told what it lacks', async (body, cause) => {
    expect((await server.post('/auth/platform', body)).body.message).toContain(cause);
  });

  it('a JSON content type with no body, where none is needed', async () => {
    const needsNone = ({ name }) => /^DELETE|cancel$|sign-out$/.test(name);
    for await (const { method, url, name, user } of eachRoute(needsNone)) {
      expect((await user.send(method, url, '')).status, name).toBeLessThan(300);
    }
  });
});
