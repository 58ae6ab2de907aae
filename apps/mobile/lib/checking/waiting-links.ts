import { instantSchema, type Link } from '@forelook/contract';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { UserBase } from '@/lib/runtime/base';
import { isSameLink } from './same-link';

const waitingLinkSchema = z.object({ url: z.string(), host: z.string(), addedAt: instantSchema });
type WaitingLink = z.infer<typeof waitingLinkSchema>;

export type WaitingLinks = ReturnType<typeof createWaitingLinks>;

/** Shared links that could not be checked at the time, newest first. Only a tap checks one. */
export function createWaitingLinks({ shelf }: UserBase) {
  const store = createStore<{ links: WaitingLink[] }>(() => ({ links: [] }));
  shelf.keep('waiting-links', z.object({ links: z.array(waitingLinkSchema) }), store);

  const without = (link: Link) =>
    store.getState().links.filter(({ url }) => !isSameLink(url, link));

  return {
    store,
    add(link: Link) {
      const added = { url: link.url, host: link.host, addedAt: new Date().toISOString() };
      store.setState({ links: [added, ...without(link)] });
    },
    markChecked: (link: Link) => store.setState({ links: without(link) }),
    remove(url: string) {
      store.setState(({ links }) => ({ links: links.filter((link) => link.url !== url) }));
    },
  };
}
