import { createContext, type ReactNode, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '@/lib/services';
import type { Runtime } from './create-runtime';
import type { UserScope } from './user-scope';

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('This hook needs a RuntimeProvider above it.');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useUser(): UserScope {
  return useStore(useRuntime().sessions.store, ({ user }) => user);
}
