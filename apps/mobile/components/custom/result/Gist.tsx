import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';

export function Gist({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Heading variant="label">{t('result.gist')}</Heading>
        <Text variant="caption">{t('result.gistSource')}</Text>
      </View>
      <View className="border-l-2 border-accent pl-3">
        <Text testID="result-gist" selectable className="text-ink">
          {text}
        </Text>
      </View>
    </Card>
  );
}
