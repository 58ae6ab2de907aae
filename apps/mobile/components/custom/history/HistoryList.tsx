import { HISTORY_DAYS, type ScoredCheck } from '@forelook/contract';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsPlus } from '@/lib/auth/use-session';
import { useHistory, type HistoryFilter } from '@/lib/history/use-history';
import { decisionLook } from '@/lib/theme/meanings';
import { colors } from '@/lib/theme/tokens';
import { LoadFailed } from '../shared/LoadFailed';
import { HistoryRow } from './HistoryRow';

interface Props {
  filter: HistoryFilter;
  query: string;
  withinMinutes?: number;
}

const renderRow = ({ item }: { item: ScoredCheck }) => <HistoryRow check={item} />;
const keyOf = (check: ScoredCheck) => check.id;
const shapeOf = (check: ScoredCheck) => (check.decision === 'saved' ? 'saved' : 'plain');

export const HistoryList = memo(function HistoryList(view: Props) {
  const { t } = useTranslation();
  const isPlus = useIsPlus();
  const { items, loading, loadingMore, refreshing, failed, loadMore, refresh } = useHistory(view);
  const list = useRef<FlashListRef<ScoredCheck>>(null);

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.filter, view.query, view.withinMinutes]);

  function ending() {
    if (loading || loadingMore) return <Skeleton rows={items.length > 0 ? 1 : 5} />;
    if (failed) return <LoadFailed text={t('history.failed')} onRetry={refresh} />;
    if (items.length === 0) return <NothingFound {...view} />;
    return (
      <Text variant="caption" className="pt-2 text-center">
        {view.withinMinutes
          ? t('history.bestFirst', { minutes: view.withinMinutes })
          : t('history.span', { days: HISTORY_DAYS[isPlus ? 'plus' : 'free'] })}
      </Text>
    );
  }

  return (
    <FlashList
      ref={list}
      testID="history-list"
      data={items}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={shapeOf}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      ListFooterComponent={<Column className="pb-6">{ending()}</Column>}
    />
  );
});

function NothingFound({ filter, query, withinMinutes }: Props) {
  const { t } = useTranslation();
  if (query) return <EmptyState icon="search" text={t('history.noMatch', { query })} />;
  if (withinMinutes) {
    return <EmptyState icon="time" text={t('history.noFit', { minutes: withinMinutes })} />;
  }
  const icon = filter === 'all' ? 'history' : decisionLook[filter].icon;
  return <EmptyState icon={icon} text={t(`history.empty.${filter}`)} />;
}
