import { createMemoryApi } from '@/test/memory-api';
import { ApiError } from '../api-error';
import { createHttpApi } from '../http-api';

function connected() {
  const server = createMemoryApi();
  const onUnauthorized = jest.fn();
  const { token } = server.openSession('ada@example.com');
  const api = createHttpApi(`${server.connect()}/`).asUser({ token, onUnauthorized });
  return { server, api, onUnauthorized };
}

test.each([
  [{ code: 'network', status: undefined, isFinal: false }, (server) => server.loseReply()],
  [{ code: 'internal', status: 500, isFinal: false }, (server) => server.fail(500)],
  [{ code: 'not_found', status: 404, isFinal: true }, (server) => server.fail('not_found')],
  [
    { code: 'rate_limited', retryAfterSeconds: 7, isFinal: false },
    (server) => server.fail(429, { retryAfterSeconds: 7 }),
  ],
  [
    { code: 'from_a_newer_server', message: 'Please update.', isFinal: true },
    (server) =>
      server.answerWith({
        status: 400,
        body: { code: 'from_a_newer_server', message: 'Please update.' },
      }),
  ],
])('a failure becomes the ApiError %j', async (expected, breakIt) => {
  const { server, api } = connected();
  breakIt(server);
  const error = await api.usage().catch((error) => error);
  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject(expected);
});

test.each([200, 401, 403, 502])(
  "a hotspot's own page with status %i is no answer",
  async (status) => {
    const { server, api, onUnauthorized } = connected();
    server.answerWith({ status, body: '<h1>Sign in to the Wi-Fi</h1>' });
    for (const request of [api.usage, () => api.deleteCheck('a')]) {
      await expect(request()).rejects.toMatchObject({ code: 'unavailable', isFinal: false });
    }
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test('a request that hangs is given up', async () => {
  jest.useFakeTimers();
  const { server, api } = connected();
  server.delay(3_600_000);
  const failure = api.usage().catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await failure).toBe('network');
});
