import { feelingSchema } from '@forelook/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { useFeelingPrompt } from '@/lib/reflections/use-feeling-prompt';

/** Asks about the item that the user has just come back from. */
export function FeelingPrompt({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { check, dismiss } = useFeelingPrompt();
  if (!check) return null;

  return (
    <Card
      testID="feeling-prompt"
      aria-live="polite"
      collapsable={false}
      className={`gap-2 p-3 ${className}`}
    >
      <View className="flex-row items-center pl-1">
        <View className="flex-1">
          <Heading variant="label" scale="control">
            {t('reflection.title')}
          </Heading>
          <Text variant="caption" scale="control" numberOfLines={1}>
            {check.title}
          </Text>
        </View>
        <Button
          size="round"
          variant="plain"
          icon="close"
          className="-mr-1"
          label={t('common.dismiss')}
          onPress={() => dismiss()}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {feelingSchema.options.map((feeling) => (
          <Button
            key={feeling}
            size="small"
            variant="secondary"
            className="grow px-2"
            label={t(`feeling.${feeling}`)}
            onPress={() => {
              navigate('Reflection', { id: check.id, feeling });
              dismiss();
            }}
          />
        ))}
      </View>
    </Card>
  );
}
