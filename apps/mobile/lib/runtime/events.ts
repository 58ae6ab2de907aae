type AppEvent =
  /** A share or a link arrived, or Home has something to say. */
  | { type: 'home' }
  | { type: 'checking' }
  | { type: 'result'; id: string; repeat: boolean }
  | { type: 'upgrade'; reason: 'quota' | 'image' }
  /** Scoring won the race against Cancel, so the check was charged. */
  | { type: 'finished_anyway'; id: string }
  | { type: 'link_waiting'; why: 'offline' | 'quota' | 'busy' }
  | { type: 'change_dropped'; message: string }
  | { type: 'storage_failed' }
  /** The phone has nothing that can open a web address. */
  | { type: 'browser_failed' };

export type Listener = (event: AppEvent) => void;

/** Tells the screens what happened. Events wait, in order, until something listens. */
export function createEvents() {
  const listeners = new Set<Listener>();
  const held: AppEvent[] = [];

  return {
    emit(event: AppEvent) {
      if (listeners.size === 0) held.push(event);
      listeners.forEach((listener) => listener(event));
    },
    listen(listener: Listener): () => void {
      listeners.add(listener);
      held.splice(0).forEach((event) => listener(event));
      return () => void listeners.delete(listener);
    },
    dropHeld() {
      held.length = 0;
    },
  };
}
