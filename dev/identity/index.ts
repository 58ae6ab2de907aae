import { providerSchema } from '@forelook/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { accountPage } from './account-page';
import { startIdentity } from './start-identity';

const NEWCOMER = 'newcomer@forelook.example';

const requestSchema = z.object({
  provider: providerSchema,
  redirect_uri: z.url({ protocol: /^(https?|exps?|forelook)$/ }),
  state: z.string(),
  nonce: z.string(),
});

/** Apple and Google sign-in for the given addresses, and for one that has no account yet. */
export async function startDevIdentity(emails: string[] = []) {
  const { providers, approve, close } = await startIdentity();

  async function pageFor({ provider, redirect_uri, state, nonce }: z.infer<typeof requestSchema>) {
    const back = (fields: Record<string, string>) =>
      `${redirect_uri}#${new URLSearchParams({ state, ...fields })}`;
    const choices = [...emails, NEWCOMER].map(async (email) => {
      const claims = { sub: email, email, email_verified: true, hd: email.split('@')[1], nonce };
      const { identityToken, authorizationCode: code } = await approve(provider, claims);
      return { email, url: back({ id_token: identityToken, ...(code && { code }) }) };
    });
    return accountPage(provider, await Promise.all(choices), back({ error: 'access_denied' }));
  }

  /** Adds the page that the app's sign-in stand-in opens. */
  function mount(server: FastifyInstance): void {
    server.get('/dev/identity', async ({ query }, reply) => {
      const request = requestSchema.safeParse(query);
      if (!request.success) return reply.code(400).send("Open this from the app's Sign-in screen.");
      return reply.type('text/html').send(await pageFor(request.data));
    });
  }

  return { identityProviders: providers, mount, close };
}
