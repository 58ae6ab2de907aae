import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './context';
import type { Listener } from './events';

/** Hears the events that were held until now, and then each one as it happens. */
export function useAppEvents(listener: Listener): void {
  const { events } = useRuntime();
  const onEvent = useEffectEvent(listener);
  useEffect(() => events.listen((event) => onEvent(event)), [events]);
}
