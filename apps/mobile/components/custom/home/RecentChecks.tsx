import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Heading } from '@/components/ui/text';
import { useRecentChecks } from '@/lib/history/use-recent-checks';
import { CheckRow } from '../history/CheckRow';

export function RecentChecks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { items, loading, failed } = useRecentChecks();

  if (items.length === 0) {
    return loading ? (
      <Skeleton rows={3} />
    ) : (
      <View className="grow justify-center">
        {failed ? (
          <EmptyState icon="offline" text={t('home.failed')} />
        ) : (
          <EmptyState icon="link" title={t('home.emptyTitle')} text={t('home.empty')} />
        )}
      </View>
    );
  }

  return (
    <View testID="home-recent" className="gap-2">
      <View className="-mb-1 flex-row items-center justify-between">
        <Heading className="shrink">{t('home.recent')}</Heading>
        <Button
          size="small"
          variant="link"
          className="-mr-4"
          label={t('home.seeAll')}
          onPress={() => navigate('Tabs', { screen: 'History' })}
        />
      </View>
      {items.map((check) => (
        <CheckRow
          key={check.id}
          check={check}
          testID={`home-row-${check.id}`}
          onPress={() => navigate('Result', { id: check.id })}
        />
      ))}
    </View>
  );
}
