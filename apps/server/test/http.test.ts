import { describe, expect, it } from 'vitest';
import { useServer } from './support/use-server';

const preflight = (server, origin) =>
  server.send('OPTIONS', '/checks/x', undefined, {
    headers: { origin, 'access-control-request-method': 'PATCH' },
  });
const allowedOrigin = ({ headers }) => headers.get('access-control-allow-origin');

describe('with default settings', () => {
  const server = useServer();

  it('reports health, and offers no store or provider', async () => {
    expect((await server.get('/health')).body).toEqual({ status: 'ok' });
    expect((await server.get('/capabilities')).body).toEqual({ providers: [], stores: [] });
  });

  it('lets no web page call it, and no cache keep its answers', async () => {
    const user = await server.signIn();
    const answer = await user.get('/me', { headers: { origin: 'https://app.example.com' } });

    expect(allowedOrigin(answer)).toBeNull();
    expect(answer.headers.get('cache-control')).toBe('no-store');
  });

  it('checks the shape of a receipt, then says that buying is unavailable', async () => {
    const user = await server.signIn();
    const buy = async (receipt) =>
      (await user.post('/billing/verify', { store: 'google', receipt })).body.code;

    expect([await buy('?'), await buy('r'.repeat(40))]).toEqual([
      'invalid_receipt',
      'billing_unavailable',
    ]);
    expect((await user.get('/me')).body.tier).toBe('free');
  });
});

describe("with an operator's settings", () => {
  const origin = 'https://app.example.com';
  const server = useServer({
    env: {
      CORS_ORIGINS: origin,
      REQUESTS_PER_MINUTE: '10',
      TRUST_PROXY: '127.0.0.1',
      OPERATOR_NAME: 'Smith & <script>Sons</script>',
      OPERATOR_ADDRESS: '1 "High" Street',
    },
  });

  it('lets the listed origins call it, and read its refusals', async () => {
    const allowed = await preflight(server, origin);
    expect(allowedOrigin(allowed)).toBe(origin);
    expect(allowed.headers.get('access-control-allow-methods')).toMatch(/PATCH, ?DELETE/);
    expect(allowedOrigin(await server.get('/me', { headers: { origin } }))).toBe(origin);
    expect(allowedOrigin(await preflight(server, 'https://other.example.com'))).toBeNull();
  });

  it.each(['/privacy', '/terms', '/delete-account'])(
    'serves %s with their details as text',
    async (path) => {
      const { text, headers } = await server.get(path);

      expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
      expect(text).toContain('Smith &amp; &lt;script&gt;Sons');
      expect(text).toContain('1 &quot;High&quot; Street');
      expect(text).toContain('mailto:privacy@example.com');
      expect(text).not.toMatch(/<script|undefined/);
    },
  );

  it('turns away a flood from one caller, but no other caller and no health probe', async () => {
    const from = (address, path = '/me') =>
      server.get(path, { headers: { 'x-forwarded-for': address } });
    for (let n = 0; n < 10; n++) await from('203.0.113.1', n % 2 ? '/me' : '/usage');

    expect(await from('203.0.113.1')).toMatchObject({
      status: 429,
      body: { code: 'rate_limited', retryAfterSeconds: expect.any(Number) },
    });
    expect((await from('203.0.113.1', '/health')).status).toBe(200);
    expect((await from('203.0.113.2')).status).toBe(401);
  });
});
