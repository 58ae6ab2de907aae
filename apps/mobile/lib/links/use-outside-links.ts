import { APP_ID, PLUS_PRODUCT_ID, type Store } from '@forelook/contract';
import { openURL } from 'expo-linking';
import { useMemo } from 'react';
import { useRuntime, useUser } from '@/lib/runtime/context';
import { browse } from './browse';

const SUBSCRIPTION_PAGES: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: `https://play.google.com/store/account/subscriptions?sku=${PLUS_PRODUCT_ID}&package=${APP_ID}`,
};

export function useOutsideLinks() {
  const { services, events } = useRuntime();
  const { profile } = useUser();

  return useMemo(
    () => ({
      openTerms: () => void browse(`${services.api.baseUrl}/terms`, events.emit),
      openPrivacy: () => void browse(`${services.api.baseUrl}/privacy`, events.emit),
      /** Leads to the store that sold Plus, which need not be this phone's. */
      manageSubscription() {
        const seller = profile.store.getState().profile?.subscription ?? services.storeClient;
        openURL(SUBSCRIPTION_PAGES[seller.store]).catch(() =>
          events.emit({ type: 'browser_failed' }),
        );
      },
    }),
    [services, events, profile],
  );
}
