import type { Capabilities } from '@forelook/contract';
import { createStore } from 'zustand';
import type { Api } from '@/lib/api/api';
import { refresherOf } from '@/lib/stores/refresher';

export type ServerCapabilities = ReturnType<typeof createCapabilities>;

export function createCapabilities(api: Api) {
  const store = createStore<Capabilities>(() => ({ providers: [], stores: [] }));
  return { store, refresh: refresherOf(store, () => api.capabilities()) };
}
