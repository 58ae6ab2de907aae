import { MAX_URL_LENGTH, parseLink } from '@forelook/contract';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Incoming } from '@/lib/services';
import type { Shelf } from '@/lib/storage/shelf';

const MOST_HELD = 50;

const arrivalSchema = z.object({
  kind: z.enum(['share', 'link']),
  text: z.string(),
  /** Set when an expired session interrupted it: nobody else gets it then. */
  userId: z.string().optional(),
});
const storedSchema = z.object({ held: z.array(arrivalSchema) });

/** A whole document can be shared. Its link is enough, or as much as shows why it has none. */
function essence(text: string): string {
  const link = parseLink(text);
  return link.ok ? link.url : text.slice(0, 2 * MAX_URL_LENGTH);
}

export type Arrivals = ReturnType<typeof createArrivals>;

/**
 * Shares and links that nobody is signed in to receive yet. They are stored, because the system may
 * end the app while the user fetches their sign-in code.
 */
export function createArrivals(shelf: Shelf) {
  const store = createStore<z.infer<typeof storedSchema>>(() => ({ held: [] }));
  shelf.keep('arrivals', storedSchema, store);

  return {
    store,
    hold({ kind, text }: Incoming, userId?: string) {
      const arrival = { kind, text: essence(text), userId };
      store.setState(({ held }) => ({ held: [...held, arrival].slice(-MOST_HELD) }));
    },
    takeFor(userId: string): Incoming[] {
      const { held } = store.getState();
      if (held.length > 0) store.setState({ held: [] });
      return held.filter((arrival) => (arrival.userId ?? userId) === userId);
    },
  };
}
