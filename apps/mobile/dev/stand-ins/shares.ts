import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Incoming, IncomingShares } from '@/lib/services';

const KINDS = ['share', 'link'] as const;

/** `?share=` and `?link=` in the app's address stand for the share sheet and for deep links. */
export function createShares() {
  const listeners = new Set<(incoming: Incoming) => void>();
  const waiting: Incoming[] = [];

  function deliver(incoming: Incoming) {
    if (listeners.size === 0) waiting.push(incoming);
    listeners.forEach((listener) => listener(incoming));
  }

  function consume(address: string) {
    const url = new URL(address);
    for (const kind of KINDS) {
      const text = url.searchParams.get(kind);
      if (text === null) continue;
      deliver({ kind, text });
      url.searchParams.delete(kind);
      if (Platform.OS === 'web') window.history.replaceState(window.history.state, '', url);
    }
    Linking.clearInitialURL();
  }

  const startedAt = Linking.getLinkingURL();
  if (startedAt) consume(startedAt);
  Linking.addEventListener('url', ({ url }) => consume(url));

  const incomingShares: IncomingShares = (listener) => {
    listeners.add(listener);
    waiting.splice(0).forEach(deliver);
    return () => void listeners.delete(listener);
  };
  return { incomingShares, share: (text: string) => deliver({ kind: 'share', text }) };
}
