import {
  capabilitiesSchema,
  checkReplySchema,
  checkSchema,
  goalListSchema,
  goalSchema,
  historyPageSchema,
  profileSchema,
  sessionSchema,
  syncPageSchema,
  usageSchema,
} from '@forelook/contract';
import { z } from 'zod';
import type { Api, Credentials, UserApi } from './api';
import { bearer, createHttpClient } from './http-client';
import { imageForm } from './image-form';

const nothing = z.literal('').transform(() => undefined);

/** A check is timed by its caller, which also has to cancel it on the server. */
const UNTIMED = 0;
const EXPORT_TIMEOUT_MS = 120_000;

function createUserApi(baseUrl: string, credentials: Credentials): UserApi {
  const send = createHttpClient(baseUrl, credentials);

  return {
    signOut: () => send('post', '/auth/sign-out', nothing),
    profile: () => send('get', '/me', profileSchema),
    updateProfile: (data) => send('patch', '/me', profileSchema, { data }),
    async exportData(format) {
      const file = z.union([z.string(), z.looseObject({})]);
      const options = { params: { format }, timeout: EXPORT_TIMEOUT_MS };
      const content = await send('get', '/me/export', file, options);
      return typeof content === 'string' ? content : JSON.stringify(content, null, 2);
    },
    deleteHistory: () => send('delete', '/me/history', nothing),
    deleteAccount: () => send('delete', '/me', nothing),
    usage: () => send('get', '/usage', usageSchema),

    checkLink: (data, signal) =>
      send('post', '/checks', checkReplySchema, { data, signal, timeout: UNTIMED }),
    checkImage: (id, image, signal) =>
      send('post', '/checks/image', checkReplySchema, {
        ...imageForm(image, `part-${id}`),
        params: { id },
        signal,
        timeout: UNTIMED,
      }),
    cancelCheck: (id) => send('post', `/checks/${id}/cancel`, checkSchema),
    check: (id) => send('get', `/checks/${id}`, checkSchema),
    history: (params) => send('get', '/checks', historyPageSchema, { params }),
    sync: (cursor) => send('get', '/sync', syncPageSchema, { params: { cursor } }),
    decide: (id, data) => send('patch', `/checks/${id}`, checkSchema, { data }),
    reflect: (id, data) => send('post', `/checks/${id}/reflection`, checkSchema, { data }),
    deleteCheck: (id) => send('delete', `/checks/${id}`, nothing),
    imageSource: (path) => ({ uri: baseUrl + path, headers: bearer(credentials.token) }),

    goals: async () => (await send('get', '/goals', goalListSchema)).items,
    createGoal: (data) => send('post', '/goals', goalSchema, { data }),
    updateGoal: (id, data) => send('patch', `/goals/${id}`, goalSchema, { data }),
    deleteGoal: (id) => send('delete', `/goals/${id}`, nothing),

    verifyReceipt: (data) => send('post', '/billing/verify', profileSchema, { data }),
  };
}

export function createHttpApi(address: string): Api {
  const baseUrl = address.replace(/\/+$/, '');
  const send = createHttpClient(baseUrl);

  return {
    baseUrl,
    capabilities: () => send('get', '/capabilities', capabilitiesSchema),
    requestCode: (data) => send('post', '/auth/email', nothing, { data }),
    verifyCode: (data) => send('post', '/auth/verify', sessionSchema, { data }),
    signInWithPlatform: (data) => send('post', '/auth/platform', sessionSchema, { data }),
    asUser: (credentials) => createUserApi(baseUrl, credentials),
  };
}
