import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOnline } from '@/lib/network/use-online';
import { useUser } from '@/lib/runtime/context';

/** Every check that the phone has and the user may see, newest first. */
export function useChecks() {
  const { visible, cache, sync } = useUser();
  const checks = useStore(visible.store, (state) => state.checks);
  const filled = useStore(cache.store, (state) => state.filled);
  const failed = useStore(sync.store, (state) => state.failed);
  const stale = !useOnline() || failed;
  return { checks, stale, loading: !filled && !stale && !cache.restored, failed: !filled && stale };
}

/** For figures that sum up a range, which another phone may have added to. */
export function useFreshChecks() {
  const { sync } = useUser();
  useEffect(() => void sync.run(), [sync]);
  return useChecks();
}
