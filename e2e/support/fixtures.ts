import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { Client } from 'pg';
import { createClient } from '../../apps/server/test/support/client';
import { sampleAt } from '../../dev/sample-web/samples';

export { expect };
export { SAMPLES as samples } from '../../dev/sample-web/samples';

/** Chromium's own line for a request that the API refused, or that was made offline. */
const EXPECTED_FAILURE = /^Failed to load resource: .*(status of 4\d\d|ERR_INTERNET_DISCONNECTED)/;

/** An address that has no account yet. */
export const newEmail = () => `${randomUUID().slice(0, 8)}@forelook.example`;

export const test = base.extend({
  baseURL: process.env.E2E_URL,

  /**
   * Fails the test on a console error or warning, and on a request that would leave this machine.
   * `opened` lists the samples that were opened in the browser. `allow` excuses a console message.
   */
  watch: [
    async ({ context }, use) => {
      const problems = [];
      const allowed = [EXPECTED_FAILURE];
      const opened = [];
      context.on('weberror', (thrown) => problems.push(String(thrown.error().stack)));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(message.text());
      });
      await context.route(
        ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
        (route, request) => {
          if (request.isNavigationRequest() && sampleAt(request.url())) {
            opened.push(request.url());
            return route.fulfill({ contentType: 'text/html', body: '<link rel=icon href=data:,>' });
          }
          problems.push(`Request off loopback: ${request.url()}`);
          return route.abort();
        },
      );

      await use({ opened, allow: (pattern) => allowed.push(pattern) });
      expect(problems.filter((text) => !allowed.some((pattern) => pattern.test(text)))).toEqual([]);
    },
    { auto: true },
  ],

  /** A new account: `plus`, checks `used` today, and `history` checks over the last `days`. */
  createAccount: ({ request, baseURL }, use) =>
    use(async (state = {}) => {
      const data = { email: newEmail(), ...state };
      const reply = await request.post('/e2e/accounts', {
        data,
        timeout: 0,
        failOnStatusCode: true,
      });
      const { id, token } = await reply.json();
      return { id, token, email: data.email, api: createClient(baseURL, token) };
    }),

  /** Opens the app at `path`, signed in to the account. */
  openAs: ({ page }, use) =>
    use(async ({ token, api }, path = '/') => {
      const owner = { profile: (await api.get('/me')).body, heardAt: Date.now() };
      await page.goto('/health');
      await page.evaluate((entries) => void Object.assign(localStorage, entries), {
        'forelook-dev:token': token,
        'forelook/device/owner': JSON.stringify({ version: 1, data: owner }),
        'forelook/device/onboarding': JSON.stringify({ version: 1, data: { done: true } }),
      });
      await page.goto(path);
    }),

  /** The code of the latest mail to the address, once there is one. */
  latestCode: ({ request }, use) =>
    use(async (email) => {
      const read = async () => (await (await request.get(`/e2e/codes/${email}`)).json()).code;
      await expect.poll(read).toBeTruthy();
      return read();
    }),

  /** Runs a statement on the server's database, and gives its rows. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  sql: async ({}, use) => {
    const client = new Client(process.env.E2E_DATABASE_URL);
    await client.connect();
    await use(async (statement, values = []) => (await client.query(statement, values)).rows);
    await client.end();
  },
});
