import type { Provider, Session } from '@forelook/contract';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '@/lib/api/api-error';
import { ignore } from '@/lib/async/lane';
import { useOnline } from '@/lib/network/use-online';
import { useRuntime } from '@/lib/runtime/context';
import type { Runtime } from '@/lib/runtime/create-runtime';

function signInActions({ services: { api, platformSignIn }, system, sessions }: Runtime) {
  async function signIn(ask: (timezone?: string) => Promise<Session>): Promise<void> {
    const timezone = system.timezone();
    const session = await ask(timezone).catch((error: unknown) => {
      // A time zone that the server does not know must not lock anybody out.
      if (timezone && ApiError.from(error).code === 'invalid_request') return ask();
      throw error;
    });
    await sessions.begin(session);
  }

  return {
    requestCode: (email: string) => api.requestCode({ email }),
    verifyCode: (email: string, code: string) =>
      signIn((timezone) => api.verifyCode({ email, code, timezone })),
    /** Does nothing if the user backs out. */
    async signInWith(provider: Provider): Promise<void> {
      const identity = await platformSignIn(provider).catch((error: unknown) => {
        throw ApiError.from(error, 'invalid_identity');
      });
      if (identity) await signIn((timezone) => api.signInWithPlatform({ ...identity, timezone }));
    },
  };
}

export function useSignIn() {
  const runtime = useRuntime();
  const { capabilities } = runtime;
  const online = useOnline();
  useEffect(() => {
    if (online) capabilities.refresh().catch(ignore);
  }, [capabilities, online]);

  const actions = useMemo(() => signInActions(runtime), [runtime]);
  return { providers: useStore(capabilities.store, ({ providers }) => providers), ...actions };
}
