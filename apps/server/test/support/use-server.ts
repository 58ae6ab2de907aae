import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { startTestServer, type TestServer } from './server';
import { createGate, readFromLink } from './stand-ins';

/** One server for the tests of a file or block. Spies on its services end with each test. */
export function useServer(overrides?: Parameters<typeof startTestServer>[0]) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterEach(() => void vi.restoreAllMocks());
  afterAll(() => server.close());
  return server;
}

/** Makes every read on these servers wait at one gate. */
export function holdReads(...servers: TestServer[]) {
  const gate = createGate();
  for (const { services } of servers) {
    vi.spyOn(services, 'reader').mockImplementation(async (url, options) => {
      await gate.pass(options.signal);
      return readFromLink(url, options);
    });
  }
  return gate;
}

export const until = (condition: () => unknown) =>
  vi.waitUntil(condition, { timeout: 20_000, interval: 10 });
