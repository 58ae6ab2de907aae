import { act, renderHook } from '@testing-library/react-native';
import { useSignIn } from '@/lib/auth/use-sign-in';
import { RuntimeProvider } from '@/lib/runtime/context';
import { createRuntime } from '@/lib/runtime/create-runtime';
import { createMemoryApi } from './memory-api';
import { createTestServices } from './test-services';

export const EMAIL = 'ada@example.com';

/** Lets `ms` pass, and all that is under way finish. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something as the user, lets its effects settle, and returns or throws as it did. */
export async function perform(action) {
  let outcome;
  await act(async () => {
    outcome = (async () => action())();
    await Promise.allSettled([outcome, jest.advanceTimersByTimeAsync(0)]);
  });
  await wait();
  return outcome;
}

/** Holds up to `capacity` characters, and lists the key of each write in `written`. */
function createStorage() {
  const items = new Map();
  const storage = {
    items,
    capacity: Infinity,
    written: [],
    size: () => [...items.values()].reduce((sum, value) => sum + value.length, 0),
    text: () => JSON.stringify([...items]),
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    removeItem: async (key) => void items.delete(key),
    async setItem(key, value) {
      const size = storage.size() - (items.get(key)?.length ?? 0) + value.length;
      if (size > storage.capacity) throw new Error('database or disk is full');
      storage.written.push(key);
      items.set(key, value);
    },
  };
  return storage;
}

function watchable() {
  const listeners = new Set();
  return {
    tell: (value) => [...listeners].forEach((listener) => listener(value)),
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const running = new Set();

// A Wednesday, at noon in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') }));
afterEach(async () => {
  for (const phone of running) await phone.stop();
});

/** A phone with its own storage, keychain and connection, on which hooks can be used. */
export function createPhone(server = createMemoryApi()) {
  const storage = createStorage();
  const [connection, returns] = [watchable(), watchable()];
  const mounted = [];
  let stopRuntime;

  const system = {
    storage,
    timezone: () => phone.timezone,
    watchReturn: returns.watch,
    watchOnline(_probeUrl, listener) {
      void Promise.resolve().then(() => listener(phone.online));
      return connection.watch(listener);
    },
  };

  const phone = {
    ...createTestServices(server, () => phone.online),
    storage,
    online: true,
    timezone: 'UTC',
    runtime: null,
    /** What the runtime has told the screens. */
    events: [],

    async start({ listening = true } = {}) {
      phone.runtime = createRuntime(phone.services, system);
      if (listening) phone.runtime.events.listen((event) => phone.events.push(event));
      stopRuntime = phone.runtime.start();
      running.add(phone);
      await wait();
    },
    async stop() {
      mounted.splice(0).forEach(({ unmount }) => unmount());
      running.delete(phone);
      await perform(stopRuntime);
    },
    async restart() {
      await phone.stop();
      await phone.start();
    },
    /** Mounts a hook until the app stops, and returns a function that gives its latest value. */
    mount(hook, argument = undefined) {
      const { runtime } = phone;
      const wrapper = (props) => <RuntimeProvider runtime={runtime} {...props} />;
      const view = renderHook(hook, { wrapper, initialProps: argument });
      mounted.push(view);
      return () => view.result.current;
    },
    /** A hook's value at this moment. */
    read(hook, argument = undefined) {
      const value = phone.mount(hook, argument)();
      mounted.pop().unmount();
      return value;
    },
    actions: () => phone.runtime.sessions.store.getState().user.actions,
    async signIn(email = EMAIL) {
      const { requestCode, verifyCode } = phone.read(useSignIn);
      await perform(() => requestCode(email));
      await perform(() => verifyCode(email, server.codes.get(email)));
    },
    setOnline: (online) => perform(() => connection.tell((phone.online = online))),
    comeBack: () => perform(returns.tell),
  };
  return phone;
}

/** A running phone that is signed in. `prepare(account, server)` seeds the server beforehand. */
export async function signedInPhone(prepare = () => {}, server = createMemoryApi()) {
  const account = server.account(EMAIL);
  const seeded = prepare(account, server);
  const phone = createPhone(server);
  await phone.start();
  await phone.signIn();
  return { phone, server, account, seeded };
}
