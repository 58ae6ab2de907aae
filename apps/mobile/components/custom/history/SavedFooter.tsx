import type { ScoredCheck } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { formatDecision } from '@/lib/format/check';
import { useCheckActions } from '@/lib/history/use-check-actions';
import { useDaysLeft } from '@/lib/history/use-days-left';

export function SavedFooter({ check }: { check: ScoredCheck }) {
  const { t } = useTranslation();
  const { open } = useCheckActions();
  const daysLeft = useDaysLeft(check);
  return (
    <View className="mx-3 min-h-11 flex-row items-center gap-3 border-t border-edge py-2">
      <Text
        variant="caption"
        className={`flex-1 ${daysLeft === null ? '' : 'font-semibold text-fair'}`}
      >
        {daysLeft === null ? formatDecision(check) : t('history.leaves', { count: daysLeft })}
      </Text>
      {check.url !== null && (
        <Button
          testID={`history-open-${check.id}`}
          size="small"
          variant="secondary"
          icon="open"
          label={t('result.open')}
          aria-label={t('history.openItem', { title: check.title })}
          onPress={() => open(check)}
        />
      )}
    </View>
  );
}
