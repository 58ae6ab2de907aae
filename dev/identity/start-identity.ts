import { randomUUID } from 'node:crypto';
import type { Provider } from '@forelook/contract';
import { exportJWK, type JWTPayload, SignJWT } from 'jose';
import { createProviders } from '../../apps/server/src/auth/platform/create-providers';
import { claimsOf, createLoopback, issueKey } from '../store/loopback';

const CLIENT_IDS: Record<Provider, string> = {
  apple: 'app.forelook.sign-in',
  google: 'forelook-web-client',
};
const PUBLIC_URL = 'https://api.forelook.test';
const TEAM_ID = 'LOOPBACK00';
const HEADER = { alg: 'RS256', kid: 'current' };

interface Form {
  Body: Record<string, string>;
}

/** Apple's and Google's sign-in on loopback, and the server's real providers pointed at them. */
export async function startIdentity() {
  const signingKey = issueKey('rsa');
  const developerKey = issueKey('ec');
  const tokensByCode = new Map<string, string>();
  const refreshTokens = new Set<string>();
  const { app, faults, listen } = createLoopback();

  app.get('/:provider/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(signingKey.publicKey)), ...HEADER, use: 'sig' }],
  }));

  app.register(async (apple) => {
    apple.addHook<Form>('preHandler', async ({ body }, reply) => {
      const client = await claimsOf(body.client_secret, developerKey.publicKey, {
        issuer: TEAM_ID,
        subject: CLIENT_IDS.apple,
        audience: `${app.listeningOrigin}/apple`,
      });
      if (!client || client.sub !== body.client_id) {
        return reply.code(400).send({ error: 'invalid_client' });
      }
    });

    apple.post<Form>('/apple/auth/token', async ({ body: { code = '', redirect_uri } }, reply) => {
      const identityToken = tokensByCode.get(code);
      if (!tokensByCode.delete(code) || redirect_uri !== `${PUBLIC_URL}/auth/platform/return`) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      const refreshToken = randomUUID();
      refreshTokens.add(refreshToken);
      return { refresh_token: refreshToken, id_token: identityToken };
    });

    apple.post<Form>('/apple/auth/revoke', async ({ body: { token = '' } }, reply) => {
      refreshTokens.delete(token);
      return reply.send();
    });
  });

  const url = await listen();
  const providers = createProviders(
    {
      PUBLIC_URL,
      APPLE_SIGN_IN_SERVICES_ID: CLIENT_IDS.apple,
      APPLE_SIGN_IN_TEAM_ID: TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: 'LOOPBACK01',
      APPLE_SIGN_IN_PRIVATE_KEY: developerKey.privateKey,
      GOOGLE_SIGN_IN_CLIENT_ID: CLIENT_IDS.google,
    },
    {
      apple: `${url}/apple`,
      google: {
        issuers: [`${url}/google`],
        authorizeUrl: `${url}/google/auth/authorize`,
        keysUrl: `${url}/google/auth/keys`,
      },
    },
  );

  /** What the provider hands back once someone has signed in on its page. */
  async function approve(provider: Provider, claims: JWTPayload, key = signingKey.privateKey) {
    const identityToken = await new SignJWT({
      iss: `${url}/${provider}`,
      aud: CLIENT_IDS[provider],
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    })
      .setProtectedHeader(HEADER)
      .setIssuedAt()
      .sign(key);
    if (provider === 'google') return { identityToken };
    const authorizationCode = randomUUID();
    tokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode };
  }

  return { providers, approve, refreshTokens, faults, close: () => app.close() };
}
