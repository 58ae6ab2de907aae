import type { Session } from '@forelook/contract';
import { createStore } from 'zustand';
import { createLane, ignore } from '@/lib/async/lane';
import type { AppBase } from '@/lib/runtime/base';
import { createUserScope, type UserScope } from '@/lib/runtime/user-scope';
import type { Arrivals } from '@/lib/sharing/arrivals';
import type { Disk } from '@/lib/storage/disk';
import { heardNow, knownProfileSchema, NOBODY } from './profile';

interface SessionState {
  status: 'starting' | 'signed_out' | 'signed_in';
  /** Empty and closed unless signed in, so that a screen on its way out still has one to read. */
  user: UserScope;
  expiredEmail: string | null;
}

/** Opens and closes the signed-in user's scope, and keeps the token and the disk in step with it. */
export function createSessions(app: AppBase, disk: Disk, arrivals: Arrivals) {
  const { tokenStore, api } = app.services;
  const nobody = createUserScope(app, { token: '', known: NOBODY, shelf: disk.shelfOf('nobody') });
  void nobody.close();

  const store = createStore<SessionState>(() => ({
    status: 'starting',
    user: nobody,
    expiredEmail: null,
  }));
  /** Whose data is on the phone. It outlasts a session that expires, but not a sign-out. */
  const owner = createStore(() => NOBODY);
  disk.device.keep('owner', knownProfileSchema, owner);
  const lane = createLane();
  let open: { userId: string; token: string; mayBeDeleted: boolean } | null = null;

  async function enter(userId: string, token: string) {
    const shelf = disk.shelfOf(userId);
    await shelf.load();
    const known = owner.getState();
    const user = createUserScope(app, { token, known, shelf, onUnauthorized: expire });
    user.lifetime.hold(user.profile.store.subscribe((state) => owner.setState(state)));
    open = { userId, token, mayBeDeleted: false };
    store.setState({ status: 'signed_in', user, expiredEmail: null });
    user.catchUp();
  }

  function leave(status: 'starting' | 'signed_out'): Promise<void> {
    const closed = store.getState().user.close();
    open = null;
    store.setState({ status, user: nobody, expiredEmail: owner.getState().profile?.email ?? null });
    return closed;
  }

  function expire() {
    if (!open) return;
    if (open.mayBeDeleted) return void forget();
    const { userId } = open;
    const unfinished = store.getState().user.checker.unfinished();
    const closed = leave('signed_out');
    if (unfinished) arrivals.hold(unfinished, userId);
    void lane(() => Promise.all([closed, tokenStore.clear().catch(disk.report)]));
  }

  /** Signs out on the phone, and leaves nothing of the user on it. */
  async function forget(): Promise<void> {
    if (!open) return;
    const { userId } = open;
    const closed = store.getState().user.close();
    open = null;
    await lane(async () => {
      await closed;
      await tokenStore.clear().catch(disk.report);
      await disk.erase(userId);
      owner.setState(NOBODY);
      await disk.device.saved();
      await leave('signed_out');
    });
  }

  return {
    store,
    forget,
    /** Carries on with the stored session, without asking the network. */
    resume: (ready: Promise<void>) =>
      lane(async () => {
        const [token] = await Promise.all([tokenStore.read().catch(ignore), ready]);
        const { profile } = owner.getState();
        if (token && profile) return enter(profile.id, token);
        // The keychain on iOS outlives the app, so a new install can find an old token.
        if (token) await tokenStore.clear().catch(ignore);
        await leave('signed_out');
      }),
    suspend() {
      void leave('starting');
      void lane(() => leave('starting'));
    },
    begin: ({ token, profile }: Session) =>
      lane(async () => {
        await leave('signed_out');
        const last = owner.getState().profile;
        if (last && last.id !== profile.id) {
          // One address with a new id means that the old account was deleted from another phone.
          await (last.email === profile.email ? disk.erase(last.id) : disk.eraseCache(last.id));
        }
        owner.setState(heardNow(profile));
        // A token stored beside the last owner would send their queue to this account.
        if (await disk.device.saved()) await tokenStore.write(token).catch(disk.report);
        await enter(profile.id, token);
      }),
    /** Ends the session on the server too, if that can be reached. */
    async end(): Promise<void> {
      if (open) api.asUser({ token: open.token }).signOut().catch(ignore);
      await forget();
    },
    /** After a request to delete the account got no answer, a refused token means that it worked. */
    expectDeletion() {
      if (open) open.mayBeDeleted = true;
    },
  };
}
