import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../card';

/** The outline of rows that are on their way. */
export function Skeleton({ rows }: { rows: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center p-3" style={{ opacity: 1 - row * 0.18 }}>
          <View className="h-16 w-16 rounded-xl bg-edge" />
          <View className="flex-1 gap-2.5">
            <View className="h-3 w-11/12 rounded-full bg-edge" />
            <View className="h-3 w-1/2 rounded-full bg-edge" />
          </View>
        </Card>
      ))}
    </View>
  );
}
