import { API_ERRORS, apiErrorSchema } from '@forelook/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Credentials } from './api';
import { ApiError } from './api-error';

const TIMEOUT_MS = 20_000;
const [, UNAVAILABLE] = API_ERRORS.unavailable;

type Method = 'get' | 'post' | 'patch' | 'delete';
type Options = AxiosRequestConfig & { signal?: AbortSignal };

export function bearer(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/** Makes a function that sends one request, and validates its reply or throws an `ApiError`. */
export function createHttpClient(baseURL: string, credentials?: Credentials) {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    headers: credentials && bearer(credentials.token),
    validateStatus: () => true,
  });

  return async <T>(method: Method, url: string, schema: z.ZodType<T>, options: Options = {}) => {
    const signals = [credentials?.signal, options.signal].filter((one) => one !== undefined);
    const signal = signals.length > 1 ? AbortSignal.any(signals) : signals[0];
    // Left alone, axios calls an empty POST a form, which the server cannot parse.
    const headers = options.data === undefined ? { 'Content-Type': false } : options.headers;
    const reply = await http
      .request<unknown>({ ...options, method, url, headers, signal })
      .catch(() => null);
    if (!reply || signal?.aborted) throw new ApiError({ code: 'network', message: UNAVAILABLE });

    if (reply.status < 300) {
      const body = schema.safeParse(reply.data);
      if (body.success) return body.data;
    }

    // A reply in neither of the API's shapes comes from something in between, such as a proxy.
    const refusal = apiErrorSchema.safeParse(reply.data).data;
    if (refusal?.code === 'unauthorized') credentials?.onUnauthorized?.();
    throw new ApiError(refusal ?? { code: 'unavailable', message: UNAVAILABLE }, reply.status);
  };
}
