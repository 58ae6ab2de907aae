import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import type { Listener } from '@/lib/runtime/events';

/** iOS answers when the user closes the browser, and Android as soon as it has opened. */
export async function browse(url: string, emit: Listener): Promise<'over' | 'under_way' | 'none'> {
  try {
    const { type } = await openBrowserAsync(url);
    if (type === WebBrowserResultType.LOCKED) return 'none';
    return type === WebBrowserResultType.OPENED ? 'under_way' : 'over';
  } catch {
    emit({ type: 'browser_failed' });
    return 'none';
  }
}
