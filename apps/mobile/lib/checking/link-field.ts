import { API_ERRORS, type LinkError } from '@forelook/contract';
import { getStringAsync, hasStringAsync } from 'expo-clipboard';
import { createStore } from 'zustand';

/** The phone's own errors have no message of the contract's, and the screen words them. */
type PhoneError = 'no_link_shared' | 'clipboard_empty' | 'clipboard_denied';

interface FieldState {
  text: string;
  error: { code: LinkError | 'quota_exceeded' | PhoneError; message: string } | null;
}

export type LinkField = ReturnType<typeof createLinkField>;

export function createLinkField() {
  const store = createStore<FieldState>(() => ({ text: '', error: null }));

  const setText = (text: string) => store.setState({ text, error: null });
  const complain = (code: PhoneError) => store.setState({ error: { code, message: '' } });

  return {
    store,
    setText,
    complain,
    refuse(code: LinkError | 'quota_exceeded') {
      store.setState({ error: { code, message: API_ERRORS[code][1] } });
    },
    async paste(): Promise<void> {
      try {
        const text = await getStringAsync();
        if (text.trim()) return setText(text.trim());
        // iOS answers a refused paste with an empty text, though the clipboard has one.
        complain(!text && (await hasStringAsync()) ? 'clipboard_denied' : 'clipboard_empty');
      } catch {
        complain('clipboard_denied');
      }
    },
  };
}
