export interface FetchedResponse {
  /** The address that answered, after redirects. */
  url: string;
  status: number;
  header(name: string): string | undefined;
  /** The decompressed body, cut at `maxBytes` or when time runs out after some of it arrived. */
  read(maxBytes: number): Promise<{ bytes: Buffer; complete: boolean }>;
  /** Drops the body unread. */
  discard(): void;
}

/** The requests of one check. They share a cookie jar and end when the signal aborts. */
export interface Visit {
  /** Follows redirects and `Refresh` headers, to public addresses only. */
  get(url: string, accept: string): Promise<FetchedResponse>;
}

/** Failures reject with a `CheckFailure`, or with the signal's reason once that aborts. */
export interface Fetcher {
  visit(signal: AbortSignal): Visit;
  close(): Promise<void>;
}
