import { createStore } from 'zustand';
import { createLifetime, type Lifetime } from '@/lib/async/lifetime';
import { createCapabilities } from '@/lib/auth/capabilities';
import { createOnboarding } from '@/lib/auth/onboarding';
import { createSessions } from '@/lib/auth/sessions';
import type { AppServices } from '@/lib/services';
import { createArrivals } from '@/lib/sharing/arrivals';
import { createDisk } from '@/lib/storage/disk';
import type { AppBase } from './base';
import { createEvents } from './events';
import { phoneSystem, type System } from './system';

export type Runtime = ReturnType<typeof createRuntime>;

/** All of the app below its screens. Nothing in it is shared with another runtime. */
export function createRuntime(services: AppServices, system: System = phoneSystem) {
  const events = createEvents();
  const network = createStore<{ online: boolean | null }>(() => ({ online: null }));
  const capabilities = createCapabilities(services.api);
  const app: AppBase = { services, system, network, capabilities, emit: events.emit };

  const disk = createDisk(app);
  const arrivals = createArrivals(disk.device);
  const onboarding = createOnboarding(disk.device);
  const sessions = createSessions(app, disk, arrivals);
  let loaded: Promise<void> | undefined;

  function catchUp() {
    const { status, user } = sessions.store.getState();
    if (status === 'signed_in') user.catchUp();
  }

  /** A share needs a user, and needs to know whether it can be checked or has to wait. */
  function deliverArrivals() {
    const { user } = sessions.store.getState();
    const { profile } = user.profile.store.getState();
    if (!profile || user.lifetime.signal.aborted || network.getState().online === null) return;
    arrivals.takeFor(profile.id).forEach(user.checker.receive);
  }

  function listenForShares(running: Lifetime) {
    if (running.signal.aborted) return;
    running.hold(services.incomingShares((incoming) => arrivals.hold(incoming)));
  }

  network.subscribe(({ online }, before) => {
    if (online && before.online === false) catchUp();
  });
  sessions.store.subscribe(({ status }, before) => {
    if (status === 'signed_in') onboarding.finish();
    else if (before.status === 'signed_in') events.dropHeld();
  });
  [network, sessions.store, arrivals.store].forEach((store) => store.subscribe(deliverArrivals));

  return {
    services,
    system,
    events,
    network,
    capabilities,
    onboarding,
    sessions,
    /** Returns the function that stops it. */
    start(): () => void {
      const running = createLifetime();
      const probeUrl = `${services.api.baseUrl}/health`;
      running.hold(system.watchOnline(probeUrl, (online) => network.setState({ online })));
      running.hold(system.watchReturn(catchUp));
      running.hold(sessions.suspend);

      loaded ??= disk.device.load();
      void sessions.resume(loaded);
      void loaded.then(() => listenForShares(running));
      return running.end;
    },
  };
}
