import type { ScoredCheck } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { UNDO_MS, useCheckActions } from '@/lib/history/use-check-actions';

/** Deletes a check and offers Undo for as long as that is possible. */
export function useDeleteCheck() {
  const { t } = useTranslation();
  const { remove } = useCheckActions();
  return (check: ScoredCheck) => {
    const { undo } = remove(check);
    showToast({
      message: t('history.deleted'),
      icon: 'trash',
      color: 'soft',
      action: { label: t('common.undo'), onPress: undo },
      durationMs: UNDO_MS,
    });
  };
}
