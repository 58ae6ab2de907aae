import type { StoreApi } from 'zustand';
import type { UserApi } from '@/lib/api/api';
import type { Lifetime } from '@/lib/async/lifetime';
import type { ServerCapabilities } from '@/lib/auth/capabilities';
import type { AppServices } from '@/lib/services';
import type { Shelf } from '@/lib/storage/shelf';
import type { Clock } from '@/lib/time/clock';
import type { Listener } from './events';
import type { System } from './system';

/** What every part of a runtime is built on. */
export interface AppBase {
  services: AppServices;
  system: System;
  emit: Listener;
  /** `online` is null until the system has said. */
  network: StoreApi<{ online: boolean | null }>;
  capabilities: ServerCapabilities;
}

/** What one user's parts are built on. Once `lifetime` ends, none of it has any effect. */
export interface UserBase extends AppBase {
  api: UserApi;
  shelf: Shelf;
  clock: Clock;
  lifetime: Lifetime;
}

export function isOffline({ network }: AppBase): boolean {
  return network.getState().online === false;
}
