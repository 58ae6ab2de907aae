/** Calls the API as the holder of `token`. Objects go as JSON; strings and forms as they are. */
export function createClient(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, init: RequestInit = {}) {
    const isForm = body instanceof FormData || body instanceof URLSearchParams;
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      ...init,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...init.headers,
      },
    });
    const { status, headers } = response;
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = text && headers.get('content-type')?.includes('json');
    return { status, headers, text, body: isJson ? JSON.parse(text) : undefined };
  }

  return {
    send,
    get: (path: string, init?: RequestInit) => send('GET', path, undefined, init),
    post: (path: string, body?: unknown, init?: RequestInit) => send('POST', path, body, init),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

export function imageForm(bytes: Buffer, name = 'picture.jpg', field = 'image') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), name);
  return form;
}
