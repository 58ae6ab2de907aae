import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/ui/choices';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Body, Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsPlus } from '@/lib/auth/use-session';
import { usePatterns } from '@/lib/patterns/use-patterns';
import { GoalsEntry } from '../goals/GoalsEntry';
import { TabHeader } from '../shared/Headers';
import { LockedPatterns } from './LockedPatterns';
import { PatternCards } from './PatternCards';

const RANGES = [7, 30] as const;
const SPARSE_BELOW = 5;

export function PatternsScreen() {
  const { t } = useTranslation();
  const isPlus = useIsPlus();
  return (
    <Screen testID="patterns">
      <Body>
        <TabHeader title={t('tabs.Patterns')} />
        {isPlus ? <OwnPatterns /> : <LockedPatterns />}
      </Body>
    </Screen>
  );
}

function OwnPatterns() {
  const { t } = useTranslation();
  const [days, setDays] = useState<7 | 30>(7);
  const { patterns, loading, stale } = usePatterns(days);

  function charts() {
    if (loading) return <Skeleton rows={4} />;
    if (patterns.total === 0) {
      return (
        <EmptyState
          icon="patterns"
          title={t('patterns.emptyTitle')}
          text={t('patterns.empty', { count: days })}
        />
      );
    }
    return (
      <>
        {patterns.total < SPARSE_BELOW && (
          <Notice icon="info" text={t('patterns.sparse', { count: patterns.total })} />
        )}
        <PatternCards patterns={patterns} />
      </>
    );
  }

  return (
    <>
      <GoalsEntry />
      <Choices
        testID="patterns-range"
        label={t('patterns.range')}
        choices={RANGES.map((value) => ({ value, label: t('patterns.days', { count: value }) }))}
        value={days}
        onChange={setDays}
      />
      {stale && !loading && <Notice icon="offline" color="fair" text={t('patterns.stale')} />}
      {charts()}
    </>
  );
}
