import type { Network } from '../../apps/server/src/preview/net/network';

/** Knows no name and connects to nothing. */
export const noNetwork: Network = {
  resolve: async () => [],
  dial: () => Promise.reject(new Error('There is no network in tests.')),
};
