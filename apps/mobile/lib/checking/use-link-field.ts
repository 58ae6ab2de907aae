import { useStore } from 'zustand';
import { useUser } from '@/lib/runtime/context';

export function useLinkField() {
  const { field, checker } = useUser();
  return {
    ...useStore(field.store),
    setText: field.setText,
    submit: checker.submit,
    pasteFromClipboard: field.paste,
  };
}
