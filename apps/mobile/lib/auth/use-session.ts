import { useStore } from 'zustand';
import { useRuntime, useUser } from '@/lib/runtime/context';

export function useIsPlus(): boolean {
  const { profile } = useUser();
  return useStore(profile.store, profile.tier) === 'plus';
}

export function useSession() {
  const { sessions, onboarding } = useRuntime();
  const { status, user, expiredEmail } = useStore(sessions.store);

  return {
    status,
    profile: useStore(user.profile.store, ({ profile }) => profile),
    isPlus: useIsPlus(),
    /** The server ended the session. All that the user had is waiting for them. */
    expired: expiredEmail !== null,
    lastEmail: expiredEmail,
    onboarded: useStore(onboarding.store, ({ done }) => done),
    finishOnboarding: onboarding.finish,
  };
}
