import { useCallback, useEffect, useState } from 'react';
import { useOnline } from '@/lib/network/use-online';
import { useServices, useUser } from '@/lib/runtime/context';
import type { Offer } from '@/lib/services';

interface OfferStatus {
  offer: Offer | null;
  offerState: 'loading' | 'ready' | 'unavailable';
}

const LOADING: OfferStatus = { offer: null, offerState: 'loading' };

export function useBilling() {
  const { store } = useServices().storeClient;
  const { billing } = useUser();
  const online = useOnline();
  const [status, setStatus] = useState(LOADING);
  const [reloads, setReloads] = useState(0);

  useEffect(() => {
    let isLatest = true;
    const show = (offer: Offer | null) => {
      if (isLatest) setStatus({ offer, offerState: offer ? 'ready' : 'unavailable' });
    };
    billing.getOffer().then(show, () => show(null));
    return () => {
      isLatest = false;
    };
  }, [billing, online, reloads]);

  const reloadOffer = useCallback(() => {
    setStatus(LOADING);
    setReloads((count) => count + 1);
  }, []);

  return { ...status, store, reloadOffer, purchase: billing.purchase, restore: billing.restore };
}
