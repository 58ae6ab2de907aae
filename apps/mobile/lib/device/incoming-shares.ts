import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import type { IncomingShares } from '../services';

/** The raw payloads are read, because resolving them would contact the site from the phone. */
function takeSharedText(): string | null {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  clearSharedPayloads();
  // The shared item goes first, since the words that come with it may hold other links.
  return ['url', 'text']
    .flatMap((type) => payloads.filter((payload) => payload.shareType === type))
    .map((payload) => payload.value)
    .join('\n');
}

/** Shares from other apps, and deep links of the form forelook://check?url=… */
export const incomingShares: IncomingShares = (listener) => {
  function deliverShare() {
    const text = takeSharedText();
    if (text !== null) listener({ kind: 'share', text });
  }

  function deliver(url: string | null) {
    Linking.clearInitialURL();
    const text = url && URL.canParse(url) && new URL(url).searchParams.get('url');
    if (text) listener({ kind: 'link', text });
    deliverShare();
  }

  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => deliver(url)),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') deliverShare();
    }),
  ];
  deliver(Linking.getLinkingURL());
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
