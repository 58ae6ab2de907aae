import type { ExportFormat } from '@forelook/contract';
import { formatISO } from 'date-fns';
import { useMemo } from 'react';
import { ApiError } from '@/lib/api/api-error';
import { useRuntime, useUser } from '@/lib/runtime/context';
import type { Runtime } from '@/lib/runtime/create-runtime';
import type { UserScope } from '@/lib/runtime/user-scope';

/** Spreadsheets need the mark to read a CSV as UTF-8, and decoding the reply took it off. */
const BYTE_ORDER_MARK = '\uFEFF';

function accountActions({ services, sessions }: Runtime, { api, sync, lifetime }: UserScope) {
  return {
    /** With changes that could not be sent, the user stays signed in unless they `discard` them. */
    async signOut(options?: { discard: boolean }): Promise<{ unsent: number }> {
      const unsent = options?.discard ? 0 : await sync.drain();
      if (lifetime.signal.aborted) return { unsent: 0 };
      if (unsent === 0) await sessions.end();
      return { unsent };
    },
    deleteHistory: sync.deleteHistory,
    async deleteAccount(): Promise<void> {
      await api.deleteAccount().catch((error: unknown) => {
        if (ApiError.from(error).code === 'network') sessions.expectDeletion();
        throw error;
      });
      await sessions.forget();
    },
    async exportData(format: ExportFormat): Promise<void> {
      const text = await api.exportData(format);
      const name = `forelook-${formatISO(Date.now(), { representation: 'date' })}.${format}`;
      const file =
        format === 'csv'
          ? { name, mimeType: 'text/csv', text: text.replace(/^\uFEFF?/, BYTE_ORDER_MARK) }
          : { name, mimeType: 'application/json', text };
      await services.shareFile(file).catch((error: unknown) => {
        throw ApiError.from(error);
      });
    },
  };
}

export function useAccount() {
  const runtime = useRuntime();
  const user = useUser();
  return useMemo(() => accountActions(runtime, user), [runtime, user]);
}
