import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * A loopback chat server for one test. It gives `replies` in order, then repeats the last. Each is
 * what the model wrote, or a handler for any other kind of response.
 */
export async function startModelServer(...replies) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const content = replies[Math.min(requests.length, replies.length - 1)];
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    if (typeof content === 'function') content(request, response);
    else response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  return { requests, settings: { baseUrl, model: 'small', takesImages: true } };
}
