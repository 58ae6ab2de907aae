import axios, { AxiosError } from 'axios';

const handlers = new Map();
const realAdapters = axios.defaults.adapter;

function carry(handler, config) {
  const { pathname, searchParams } = new URL(axios.getUri(config));
  const { data, signal, timeout, headers } = config;
  let timer;
  let giveUp;

  return new Promise((resolve, reject) => {
    giveUp = () => reject(new AxiosError('No reply', AxiosError.ERR_NETWORK, config));
    if (timeout) timer = setTimeout(giveUp, timeout);
    signal?.addEventListener('abort', giveUp);

    handler({
      method: config.method.toUpperCase(),
      path: pathname,
      query: Object.fromEntries(searchParams),
      token: headers.get('Authorization')?.replace('Bearer ', ''),
      body: typeof data === 'string' ? JSON.parse(data) : data,
      signal,
    }).then((reply) => {
      if (!reply) return giveUp();
      const { status, body = '' } = reply;
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      resolve({ status, data: text, headers: {}, config });
    }, reject);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  });
}

// Only the wire is replaced, so the app's own HTTP client runs in full, also under fake timers.
axios.defaults.adapter = (config) => {
  const handler = handlers.get(config.baseURL);
  return handler ? carry(handler, config) : axios.getAdapter(realAdapters)(config);
};

/** Returns an address at which axios reaches `handler`. It answers null for "no reply". */
export function serve(handler) {
  const baseUrl = `https://api-${handlers.size}.forelook.invalid`;
  handlers.set(baseUrl, handler);
  return baseUrl;
}
