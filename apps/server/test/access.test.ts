import { describe, expect, it, vi } from 'vitest';
import { GOOD_BODIES, pathsOwnedBy, routesOf } from './support/routes';
import { page } from './support/stand-ins';
import { useServer } from './support/use-server';

const server = useServer();

const PUBLIC = [
  'GET /health',
  'GET /openapi.json',
  'GET /capabilities',
  'GET /privacy',
  'GET /terms',
  'GET /delete-account',
  'POST /auth/email',
  'POST /auth/verify',
  'POST /auth/platform',
  'GET /auth/platform/start',
  'POST /auth/platform/return',
];

describe('every route', () => {
  it('refuses a missing, unknown or signed-out token, unless it is listed as public', async () => {
    const gone = await server.signIn();
    await gone.post('/auth/sign-out');

    for (const client of [server, server.as('unknown'), gone]) {
      const open = [];
      for (const { method, path, name } of routesOf(server)) {
        const answer = await client.send(method, path.replace(/:\w+/g, 'x'), GOOD_BODIES[name]);
        if (answer.status !== 401 || answer.body.code !== 'unauthorized') open.push(name);
      }
      expect(open.sort()).toEqual(PUBLIC.toSorted());
    }
  });

  it("answers 404 for another user's id, and changes nothing", async () => {
    vi.spyOn(server.services, 'reader').mockResolvedValue(
      page({ imageUrl: 'https://example.com/t.png' }),
    );
    vi.spyOn(server.services, 'thumbnailer').mockResolvedValue(Buffer.from('webp'));
    const stranger = await server.signIn({ plus: true });
    const withIds = routesOf(server).filter(
      ({ name }) => name.includes(':') && !PUBLIC.includes(name),
    );
    expect(withIds.length).toBeGreaterThanOrEqual(8);

    for (const { method, path, name } of withIds) {
      const owner = await server.signIn({ plus: true });
      const owned = await pathsOwnedBy(owner);
      await owner.get(owned('/checks/:id/thumbnail'));
      const before = await server.database.dump();

      expect((await stranger.send(method, owned(path), GOOD_BODIES[name])).status, name).toBe(404);
      expect(await server.database.dump(), name).toBe(before);
      expect((await owner.send(method, owned(path), GOOD_BODIES[name])).status, name).toBeLessThan(
        300,
      );
    }
  });

  it('is in the OpenAPI document, with its access and its schemas', async () => {
    const { paths, security } = (await server.get('/openapi.json')).body;
    for (const { method, path, name } of routesOf(server)) {
      if (path === '/openapi.json') continue;
      const operation = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
      expect(operation, name).toBeDefined();
      expect(operation.security ?? security, name).toEqual(
        PUBLIC.includes(name) ? [{}] : [{ bearer: [] }],
      );
    }

    const { requestBody, responses } = paths['/checks'].post;
    const schemaOf = ({ content }) => content['application/json'].schema;
    expect(schemaOf(requestBody).required).toEqual(['url']);
    expect(schemaOf(responses[200]).properties).toHaveProperty('verdict');
    expect(schemaOf(responses.default).required).toEqual(['code', 'message']);
    expect(paths['/checks'].get.parameters.map(({ name }) => name)).toContain('cursor');
  });
});
