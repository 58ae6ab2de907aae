import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from './support/database';
import { newEmail, newLink, startTestServer } from './support/server';
import { createGate, page } from './support/stand-ins';
import { until } from './support/use-server';

let database;
beforeEach(async () => void (database = await createTestDatabase()));
afterEach(() => database.drop());

/** A loopback relay to the test database that drops a connection when `cutsAt` matches its data. */
async function startRelay() {
  const { hostname, port } = new URL(database.url);
  const relay = { cutsAt: null, url: '', close: () => listener.close() };
  const listener = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    const cut = () => [near, far].forEach((socket) => socket.destroy());
    [near, far].forEach((socket) => socket.on('error', cut).on('close', cut));
    near.on('data', (data) => (relay.cutsAt?.test(data.toString()) ? cut() : far.write(data)));
    far.pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  relay.url = Object.assign(new URL(database.url), {
    host: `127.0.0.1:${listener.address().port}`,
  }).href;
  return relay;
}

describe('the server', () => {
  it('answers 503 wherever its connections are cut, then recovers with a whole pool', async () => {
    const relay = await startRelay();
    const server = await startTestServer({
      database,
      env: { DATABASE_URL: relay.url, DATABASE_POOL_SIZE: '2' },
    });
    const user = await server.signIn();

    for (const place of [/./s, /begin/, /rate_limits|count_try/, /commit/]) {
      relay.cutsAt = place;
      for (let n = 0; n < 3; n++) {
        for (const answer of [
          await user.post('/checks', { url: newLink() }),
          await server.post('/auth/email', { email: newEmail() }),
        ]) {
          expect(answer, String(place)).toMatchObject({
            status: 503,
            body: { code: 'unavailable' },
          });
        }
      }
    }
    relay.cutsAt = /./s;
    expect((await server.get('/health')).status).toBe(503);

    relay.cutsAt = null;
    expect((await user.check()).status).toBe('scored');
    expect(await user.used()).toBe(1);
    await server.close();
    relay.close();
  });

  it('finishes a running check and its thumbnail before it closes its services', async () => {
    const [reading, copying] = [createGate(), createGate()];
    const server = await startTestServer({
      database,
      services: {
        reader: () => reading.pass().then(() => page({ imageUrl: 'https://example.com/t.png' })),
        thumbnailer: () => copying.pass().then(() => Buffer.from('webp')),
      },
    });
    const closeScorer = vi.spyOn(server.services.scorer, 'close');
    const checking = (await server.signIn()).check();
    await until(() => reading.arrivals);

    const closing = server.close();
    await until(() => !server.app.getHttpServer().listening);
    reading.open();
    expect((await checking).status).toBe('scored');
    expect(closeScorer).not.toHaveBeenCalled();
    setTimeout(copying.open, 100);
    await closing;

    expect(closeScorer).toHaveBeenCalledOnce();
    expect(await database.query('select image from thumbnails')).toEqual([
      { image: Buffer.from('webp') },
    ]);
  });
});
