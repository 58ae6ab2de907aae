import { ApiError } from '@/lib/api/api-error';
import { i18n } from '@/lib/locales/i18n';

/** The server words its own refusals. Anything else gets a line that hides internals. */
export function formatError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('common.unexpected');
  return error.code === 'network' ? i18n.t('common.noConnection') : error.message;
}
