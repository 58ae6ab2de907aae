import type { StoreApi } from 'zustand';

/** Refills a store from the server. A reply never replaces something newer than its request. */
export function refresherOf<State>(store: StoreApi<State>, fetch: () => Promise<State>) {
  let turn = 0;
  let newest = 0;
  store.subscribe(() => {
    newest = ++turn;
  });

  return async (): Promise<void> => {
    const mine = ++turn;
    const state = await fetch();
    if (mine < newest) return;
    store.setState(state);
    newest = mine;
  };
}
