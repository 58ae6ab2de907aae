import { createStore } from 'zustand';
import type { UserBase } from '@/lib/runtime/base';
import { type Change, changeSchema } from './change';

const FOLDER = 'queue/';

interface Queued {
  /** The entry's name on the shelf. Names sort in the order of the changes. */
  name: string;
  change: Change;
  /** It may still be undone, and is not sent yet. A restart ends the hold, not the change. */
  held?: boolean;
}

export type Queue = ReturnType<typeof createQueue>;

/** The changes that the server has not confirmed. Each is an entry of its own on the disk. */
export function createQueue({ shelf, lifetime }: UserBase) {
  const names = shelf.names(FOLDER);
  let serial = Number(names.at(-1)?.slice(FOLDER.length)) || 0;
  const store = createStore<{ entries: Queued[] }>(() => ({
    entries: names.flatMap((name) => {
      const change = shelf.read(name, changeSchema);
      return change ? [{ name, change }] : [];
    }),
  }));

  const entries = () => store.getState().entries;

  function remove(name: string) {
    shelf.remove(name);
    store.setState({ entries: entries().filter((entry) => entry.name !== name) });
  }

  function append(change: Change, held: boolean): string {
    // Counting on from the time keeps clear of entries that could not be listed at start.
    serial = Math.max(serial + 1, Date.now());
    const name = FOLDER + String(serial).padStart(15, '0');
    shelf.write(name, change);
    store.setState({ entries: [...entries(), { name, change, held }] });
    return name;
  }

  function release(isDue: (entry: Queued) => boolean) {
    store.setState({
      entries: entries().map((entry) => (isDue(entry) ? { ...entry, held: false } : entry)),
    });
  }

  return {
    store,
    add: (change: Change) => void append(change, false),
    /** Adds a change that waits `ms` before it is sent, and can be taken back until then. */
    addUndoable(change: Change, ms: number): () => void {
      const name = append(change, true);
      lifetime.after(ms, () => release((entry) => entry.name === name));
      return () => {
        if (entries().some((entry) => entry.name === name && entry.held)) remove(name);
      };
    },
    releaseAll: () => release(() => true),
    next: () => entries().find((entry) => !entry.held),
    size: () => entries().length,
    remove,
    clear() {
      entries().forEach(({ name }) => shelf.remove(name));
      store.setState({ entries: [] });
    },
  };
}
