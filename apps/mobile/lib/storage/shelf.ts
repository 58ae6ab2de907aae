import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createLane, shareRuns } from '@/lib/async/lane';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A release that changes a stored shape raises this, and converts older entries in `read`. */
const VERSION = 1;
const entrySchema = z.object({ version: z.literal(VERSION), data: z.unknown() });

export type Shelf = ReturnType<typeof createShelf>;

/**
 * The entries under one key prefix, each with its version. They are read once, and written in the
 * background. A write that fails is reported and goes again with the next one.
 */
export function createShelf(storage: KeyValueStorage, prefix: string, onFailure: () => void) {
  const loaded = new Map<string, string>();
  /** `undefined` stands for a removal. */
  const unwritten = new Map<string, unknown>();
  const fillOnLoad: (() => void)[] = [];
  let writable = false;
  let failing = false;
  let makeRoom = () => false;

  async function writeOut(): Promise<boolean> {
    let written = true;
    for (const [name, data] of [...unwritten]) {
      try {
        if (data === undefined) await storage.removeItem(prefix + name);
        else await storage.setItem(prefix + name, JSON.stringify({ version: VERSION, data }));
        if (unwritten.get(name) === data) unwritten.delete(name);
      } catch {
        written = false;
      }
    }
    return written;
  }

  /** Resolves to whether all that was written so far is on the disk. */
  const saved = shareRuns(createLane(), async () => {
    let written = await writeOut();
    while (!written && writable && makeRoom()) {
      // An entry may come before those that free its room, and needs a second pass.
      written = (await writeOut()) || (await writeOut());
    }
    if (!written && !failing) onFailure();
    failing = !written;
    return written;
  });

  function write(name: string, data: unknown) {
    if (!writable) return;
    unwritten.set(name, data);
    void saved();
  }

  /** The entry as `load` found it, unless it is missing, damaged or of another version. */
  function read<T>(name: string, schema: z.ZodType<T>): T | undefined {
    try {
      return schema.parse(entrySchema.parse(JSON.parse(loaded.get(name) ?? '')).data);
    } catch {
      return undefined;
    }
  }

  return {
    async load(): Promise<void> {
      const keys = (await storage.getAllKeys().catch(onFailure)) ?? [];
      const own = keys.filter((key) => key.startsWith(prefix));
      await Promise.all(
        own.map(async (key) => {
          const text = await storage.getItem(key).catch(onFailure);
          loaded.set(key.slice(prefix.length), text ?? '');
        }),
      );
      fillOnLoad.forEach((fill) => fill());
      writable = true;
    },
    /** The names that `load` found, in order. */
    names: (start = '') => [...loaded.keys()].filter((name) => name.startsWith(start)).sort(),
    read,
    write,
    remove: (name: string) => write(name, undefined),
    /** Fills a store from its entry, and saves it whenever it changes. */
    keep<State>(name: string, schema: z.ZodType<State>, store: StoreApi<State>) {
      const fill = () => store.setState(read(name, schema) ?? store.getState());
      if (writable) fill();
      else fillOnLoad.push(fill);
      store.subscribe((state) => write(name, state));
    },
    saved,
    /** `shrink` is called when a write fails, for as long as it says that it gave something up. */
    makeRoomWith(shrink: () => boolean) {
      makeRoom = shrink;
    },
    /** Finishes the writes so far, and ignores later ones. */
    async close(): Promise<void> {
      writable = false;
      await saved();
    },
  };
}
