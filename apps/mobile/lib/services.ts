import type { PlatformRequest, Provider, Store } from '@forelook/contract';
import type { Api } from './api/api';

export interface Offer {
  /** As the store words it, such as "$3.99". */
  price: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export type StoreOutcome =
  { status: 'purchased'; receipt: string } | { status: 'pending' | 'cancelled' };

/** The phone's app store. `lib/billing` builds purchases on it and has the server verify them. */
export interface StoreClient {
  store: Store;
  loadOffer(): Promise<Offer | null>;
  buy(accountId: string): Promise<StoreOutcome>;
  /** Receipts that the store holds. `refresh` may ask for the store's password. */
  receipts(options: { refresh: boolean }): Promise<string[]>;
  /** Tells the store that the server has settled this receipt. */
  finish(receipt: string): Promise<void>;
  /** Purchases that complete later: approvals, renewals, unfinished ones. */
  onReceipt(listener: (receipt: string) => void): () => void;
}

type PlatformIdentity = Omit<PlatformRequest, 'timezone'>;

/** Resolves to null when the user backs out. */
export type PlatformSignIn = (provider: Provider) => Promise<PlatformIdentity | null>;

/** A `share` starts a check. A `link` came by a deep link, and only fills the field. */
export interface Incoming {
  kind: 'share' | 'link';
  text: string;
}

/** Delivers each arrival once, the one that started the app included. */
export type IncomingShares = (listener: (incoming: Incoming) => void) => () => void;

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Thumbnails of private image checks, which exist only on this phone. */
export interface ThumbnailStore {
  /** Keeps a copy of the picture at `uri` and returns its path in the store. */
  keep(checkId: string, uri: string): Promise<string>;
  /** An address that an image view can show. */
  uriOf(path: string): string;
  remove(path: string): Promise<void>;
  /** Deletes a working copy that the picker or the resizer made. */
  discard(uri: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** What an entry point hands to `createApp`. */
export interface AppServices {
  api: Api;
  storeClient: StoreClient;
  platformSignIn: PlatformSignIn;
  incomingShares: IncomingShares;
  tokenStore: TokenStore;
  thumbnails: ThumbnailStore;
  /** Lets the user save or send a file. */
  shareFile(file: ExportedFile): Promise<void>;
  openSystemSettings(): Promise<void>;
}
