import { ApiError } from '@/lib/api/api-error';
import { i18n } from '@/lib/locales/i18n';

/** The server words its own refusals. Anything else gets a line that hides internals. */
export function formatError(error: unknown): string {
  return error instanceof ApiError ? formatProblem(error) : i18n.t('common.unexpected');
}

export function formatProblem({ code, message }: Pick<ApiError, 'code' | 'message'>): string {
  return code === 'network' ? i18n.t('common.noConnection') : message;
}
