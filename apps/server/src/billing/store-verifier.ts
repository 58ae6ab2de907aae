import type { Store } from '@forelook/contract';

/** A subscription to Plus, as its store describes it now. */
export interface Purchase {
  /** The account that the app named when it last bought. */
  accountId: string | null;
  /** The end of the paid period or of its grace. Null when the store grants nothing. */
  grantedUntil: Date | null;
  renews: boolean;
  /** The id of an earlier purchase that this one took over from. */
  replaces?: string;
  /** Present while the store waits to hear that Plus was delivered. Unheard, it refunds. */
  acknowledge?: () => Promise<void>;
}

export interface StoreVerifier {
  /**
   * The id that a receipt's purchase keeps across renewals, found without calling the store.
   * Null when the receipt is forged, or is for another app or product.
   */
  identify(receipt: string): Promise<string | null>;
  /** Null when the store knows no such purchase of Plus. Rejects when the store cannot say. */
  lookUp(purchaseId: string): Promise<Purchase | null>;
}

/** A store that is not set up is absent. */
export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

export const STORE_TIMEOUT_MS = 6000;
