import type { ScoredCheck } from '@forelook/contract';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices, useUser } from '@/lib/runtime/context';

export function useThumbnail({ id, thumbnailUrl }: ScoredCheck): ImageSource | null {
  const files = useServices().thumbnails;
  const { api, thumbnails } = useUser();
  const path = useStore(thumbnails.store, ({ byCheck }) => byCheck[id]?.path);

  return useMemo(() => {
    if (path) return { uri: files.uriOf(path) };
    // The token goes to our own server, and the phone contacts no other before Open.
    return thumbnailUrl?.startsWith('/') ? api.imageSource(thumbnailUrl) : null;
  }, [api, files, path, thumbnailUrl]);
}
