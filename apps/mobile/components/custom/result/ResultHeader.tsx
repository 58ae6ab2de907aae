import type { ScoredCheck } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useCheckRun } from '@/lib/checking/use-check-run';
import { useOnline } from '@/lib/network/use-online';
import { useDeleteCheck } from '../history/use-delete-check';
import { StackHeader } from '../shared/Headers';
import { useLeave } from '../shared/use-leave';

/** Floats over the picture, and turns `solid` once the page scrolls under it. */
export function ResultHeader({ check, solid }: { check: ScoredCheck; solid: boolean }) {
  const { t } = useTranslation();
  const leave = useLeave();
  const deleteCheck = useDeleteCheck();
  const { recheck } = useCheckRun();
  const online = useOnline();
  return (
    <View
      className={`absolute inset-x-0 z-10 border-b ${solid ? 'border-edge bg-chrome' : 'border-transparent bg-transparent'}`}
    >
      <StackHeader>
        {check.url !== null && online && (
          <Button
            testID="result-recheck"
            size="small"
            variant="overlay"
            icon="recheck"
            label={t('result.recheck')}
            onPress={() => recheck(check)}
          />
        )}
        <Button
          size="round"
          variant="overlay"
          icon="trash"
          label={t('result.delete')}
          onPress={() => {
            leave();
            deleteCheck(check);
          }}
        />
      </StackHeader>
    </View>
  );
}
