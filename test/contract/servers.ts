import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import { createHttpApi } from '../../apps/mobile/lib/api/http-api';
import { createMemoryApi, daysAgo } from '../../apps/mobile/test/memory-api';
import { seedChecks } from '../../apps/server/test/support/seed';
import { newEmail, startTestServer } from '../../apps/server/test/support/server';

/** A link whose page has this `title`, or fails with the code in `fail`. */
const linkTo = (page) => `https://news.example.com/${randomUUID()}?${new URLSearchParams(page)}`;

async function startReal() {
  const purchases = new Map();
  const google = {
    identify: async (receipt) => receipt,
    lookUp: async (receipt) => purchases.get(receipt) ?? null,
  };
  const server = await startTestServer({
    services: { clock: { now: () => new Date() }, stores: { google } },
  });
  return {
    baseUrl: server.url,
    close: server.close,
    codeFor: server.mailbox.codeFor,
    link: linkTo,
    setPlusDays: ({ id }, days) => server.setPlusExpiry(id, new Date(daysAgo(-days))),
    seed: ({ id }, options) => seedChecks(server, id, options),
    sell(receipt, { id }, days) {
      const grantedUntil = new Date(daysAgo(-days));
      purchases.set(receipt, { accountId: id, grantedUntil, renews: true });
    },
  };
}

async function startInMemory() {
  const server = createMemoryApi();
  server.capabilities = { providers: [], stores: ['google'] };
  return {
    baseUrl: server.connect(),
    close() {},
    codeFor: (email) => server.codes.get(email),
    link(page) {
      const url = linkTo(page);
      server.pages.set(url, { title: page.title, failure: page.fail });
      return url;
    },
    setPlusDays: ({ email }, days) => (server.account(email).plusExpiresAt = daysAgo(-days)),
    seed({ email }, { count = 1, daysOld = 0, ...fields }) {
      const check = { ...fields, createdAt: daysAgo(daysOld) };
      return Array.from({ length: count }, () => server.account(email).addCheck(check).id);
    },
    sell(receipt, { id }, days) {
      server.purchases.set(receipt, { accountId: id, days });
    },
  };
}

/** Defines the same tests for the real server and the in-memory one, through the app's client. */
export function onBothServers(defineTests) {
  describe.each([
    ['the real server', startReal],
    ['the in-memory API', startInMemory],
  ])('%s', (_, start) => {
    const server = {
      async signIn({ email = newEmail(), plus = false, timezone = undefined } = {}) {
        await server.api.requestCode({ email });
        const code = server.codeFor(email);
        const { token, profile } = await server.api.verifyCode({ email, code, timezone });
        if (plus) await server.setPlusDays(profile, 30);
        const api = server.api.asUser({ token });
        const check = (title = 'How tides work') => api.checkLink({ url: server.link({ title }) });
        return { api, profile, check };
      },
    };
    beforeAll(async () => {
      const started = await start();
      Object.assign(server, started, { api: createHttpApi(started.baseUrl) });
    });
    afterAll(() => server.close());
    defineTests(server);
  });
}

export const refused = (request, status, code) =>
  expect(request).rejects.toMatchObject({ status, code, message: expect.stringMatching(/\w/) });
