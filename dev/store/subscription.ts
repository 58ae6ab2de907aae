/** One subscription in the books of a stand-in store. */
export interface Subscription {
  /** The App Store's original transaction id, and Play's purchase token. */
  id: string;
  accountId?: string;
  appId: string;
  productId: string;
  state: 'pending' | 'active' | 'grace' | 'hold' | 'expired' | 'refunded';
  paidUntil: Date;
  graceUntil?: Date;
  renews: boolean;
  environment: string;
  acknowledged: boolean;
  replaces?: string;
}

export type Books = Map<string, Subscription>;
