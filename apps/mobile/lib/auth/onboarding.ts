import { z } from 'zod';
import { createStore } from 'zustand';
import type { Shelf } from '@/lib/storage/shelf';

export function createOnboarding(shelf: Shelf) {
  const store = createStore(() => ({ done: false }));
  shelf.keep('onboarding', z.object({ done: z.boolean() }), store);
  return { store, finish: () => store.setState({ done: true }) };
}
