import { DAY_MS, HISTORY_DAYS, type Profile, profileSchema, type Tier } from '@forelook/contract';
import { z } from 'zod';
import { createStore } from 'zustand';
import { ApiError } from '@/lib/api/api-error';
import type { UserBase } from '@/lib/runtime/base';
import { refresherOf } from '@/lib/stores/refresher';
import { hasPassed } from '@/lib/time/clock';

export const knownProfileSchema = z.object({
  profile: profileSchema.nullable(),
  heardAt: z.number(),
});
export type KnownProfile = z.infer<typeof knownProfileSchema>;

export const NOBODY: KnownProfile = { profile: null, heardAt: 0 };

export function heardNow(profile: Profile): KnownProfile {
  return { profile, heardAt: Date.now() };
}

export type UserProfile = ReturnType<typeof createProfile>;

export function createProfile({ api, clock, system }: UserBase, known: KnownProfile) {
  const store = createStore(() => known);
  const tier = (): Tier => store.getState().profile?.tier ?? 'free';
  let sentZone: string | undefined;

  // Plus ends on time without a network too. A renewal brings it back with the next sync.
  clock.store.subscribe(({ now }) => {
    const { profile, heardAt } = store.getState();
    if (profile?.tier !== 'plus' || !profile.plusExpiresAt) return;
    if (!hasPassed(profile.plusExpiresAt, heardAt, now)) return;
    store.setState({ profile: { ...profile, tier: 'free' } });
  });

  async function withPhoneZone(profile: Profile): Promise<Profile> {
    const timezone = system.timezone();
    if (!timezone || [sentZone, profile.nextTimezone ?? profile.timezone].includes(timezone)) {
      return profile;
    }
    const updated = await api.updateProfile({ timezone }).catch((error: unknown) => {
      if (ApiError.from(error).isFinal) return profile;
      throw error;
    });
    sentZone = timezone;
    return updated;
  }

  return {
    store,
    tier,
    /** Checks made before this time are hidden. */
    historyStart: () => clock.store.getState().now - HISTORY_DAYS[tier()] * DAY_MS,
    refresh: refresherOf(store, async () => heardNow(await withPhoneZone(await api.profile()))),
  };
}
