import type { ScoredCheck } from '@forelook/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatDecision } from '@/lib/format/check';

export function DecisionLine({ check }: { check: ScoredCheck }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View className="-mb-1 -mt-2 min-h-11 flex-row items-center gap-2">
      <Icon name="check" size={16} color="good" />
      <Text
        testID="result-decision"
        aria-live="polite"
        variant="detail"
        scale="control"
        className="flex-1"
      >
        {formatDecision(check)}
      </Text>
      <Button
        testID="result-reflect"
        size="small"
        variant="link"
        className="-mr-4"
        label={t(check.reflection ? 'reflection.edit' : 'reflection.title')}
        onPress={() => navigate('Reflection', { id: check.id })}
      />
    </View>
  );
}
