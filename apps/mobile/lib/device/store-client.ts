import { PLUS_PRODUCT_ID } from '@forelook/contract';
import { Platform } from 'react-native';
import StoreBilling from '@/modules/store-billing';
import type { Offer, StoreClient } from '../services';

const UNITS: Record<string, Offer['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export const storeClient: StoreClient = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',

  async loadOffer() {
    const offer = await StoreBilling.loadOffer(PLUS_PRODUCT_ID);
    const [, count, letter = ''] = offer?.period.match(/^P(\d+)(\w)$/) ?? [];
    const unit = UNITS[letter];
    // A price must not be shown without the period that it pays for.
    return offer && unit ? { price: offer.price, period: { unit, count: Number(count) } } : null;
  },

  buy: (accountId) => StoreBilling.buy(PLUS_PRODUCT_ID, accountId),
  receipts: ({ refresh }) => StoreBilling.receipts(refresh),
  finish: (receipt) => StoreBilling.finish(receipt),

  onReceipt(listener) {
    const subscription = StoreBilling.addListener('onReceipt', ({ receipt }) => listener(receipt));
    return () => subscription.remove();
  },
};
