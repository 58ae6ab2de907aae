import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { formatMinutes } from '@/lib/format/time';
import type { Patterns } from '@/lib/patterns/patterns';
import { decisionLook, feelingLook, sourceLook } from '@/lib/theme/meanings';
import { DailyChart } from './DailyChart';
import { SplitChart } from './SplitChart';

const DECISIONS = ['opened', 'saved', 'skipped', 'none'] as const;
const SOURCES = ['article', 'video', 'short', 'social', 'image', 'other'] as const;
const FEELINGS = ['regret', 'neutral', 'worth_it'] as const;

export function PatternCards({ patterns }: { patterns: Patterns }) {
  const { t } = useTranslation();
  const { total, daily, decisions, feelings, regretRate, skippedMinutes } = patterns;
  const average = patterns.average ?? 0;
  const percent = (share: number) => t('patterns.percent', { percent: Math.round(share * 100) });

  const sources = SOURCES.map((source) => ({
    label: t(`patterns.sources.names.${source}`),
    color: sourceLook[source].color,
    count: patterns.sources[source],
  })).sort((a, b) => b.count - a.count);
  const [topSource] = sources;
  const reflections = feelings.regret + feelings.neutral + feelings.worth_it;

  return (
    <>
      <PatternCard
        name="average"
        figure={String(average)}
        lead={t('patterns.average.lead', { count: total, average })}
      >
        <DailyChart daily={daily} />
      </PatternCard>
      <PatternCard
        name="decisions"
        figure={percent(decisions.skipped / total)}
        lead={t('patterns.decisions.lead', { skipped: decisions.skipped, count: total })}
      >
        <SplitChart
          parts={DECISIONS.map((decision) => ({
            label: t(`decision.${decision}`),
            color: decisionLook[decision].color,
            count: decisions[decision],
          }))}
        />
      </PatternCard>
      <PatternCard
        name="skipped"
        figure={skippedMinutes > 0 ? formatMinutes(skippedMinutes) : null}
        lead={t(skippedMinutes > 0 ? 'patterns.skipped.lead' : 'patterns.skipped.none')}
      />
      {topSource && (
        <PatternCard
          name="sources"
          figure={percent(topSource.count / total)}
          lead={t('patterns.sources.lead', {
            source: topSource.label,
            share: topSource.count,
            count: total,
          })}
        >
          <SplitChart parts={sources} />
        </PatternCard>
      )}
      {regretRate === null ? (
        <PatternCard name="regret" figure={null} lead={t('patterns.regret.none')} />
      ) : (
        <PatternCard
          name="regret"
          figure={percent(regretRate)}
          lead={t('patterns.regret.lead', { regrets: feelings.regret, count: reflections })}
        >
          <SplitChart
            parts={FEELINGS.map((feeling) => ({
              label: t(`feeling.${feeling}`),
              color: feelingLook[feeling].color,
              count: feelings[feeling],
            }))}
          />
        </PatternCard>
      )}
    </>
  );
}

interface CardProps {
  name: 'average' | 'decisions' | 'skipped' | 'sources' | 'regret';
  figure: string | null;
  lead: string;
  children?: ReactNode;
}

function PatternCard({ name, figure, lead, children }: CardProps) {
  const { t } = useTranslation();
  return (
    <Card testID={`patterns-${name}`}>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-36">
          <Heading variant="label">{t(`patterns.${name}.title`)}</Heading>
          <Text variant="detail">{lead}</Text>
        </View>
        {figure !== null && (
          <Text testID={`patterns-${name}-figure`} variant="display" className="text-3xl">
            {figure}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
