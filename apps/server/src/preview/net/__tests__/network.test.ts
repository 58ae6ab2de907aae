import { once } from 'node:events';
import { createServer } from 'node:tls';
import { expect, it, onTestFinished } from 'vitest';
import { systemNetwork } from '../network';

it("dials the address, and asks it for the certificate of the link's host", async () => {
  const asked = [];
  const server = createServer({
    SNICallback(name, done) {
      asked.push(name);
      done(new Error('no certificate'));
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const { address, port } = server.address();
  const dialling = systemNetwork.dial({ address, port, hostname: 'news.example', secure: true });
  await expect(dialling).rejects.toThrow();
  expect(asked).toEqual(['news.example']);
});
