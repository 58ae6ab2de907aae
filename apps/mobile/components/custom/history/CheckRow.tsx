import type { ScoredCheck } from '@forelook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatLength, joinFacts } from '@/lib/format/check';
import { formatAge } from '@/lib/format/time';
import { decisionLook, sourceLook, verdictLook } from '@/lib/theme/meanings';
import { colors } from '@/lib/theme/tokens';
import { Thumbnail } from './Thumbnail';

interface Props extends PressableProps {
  check: ScoredCheck;
  footer?: ReactNode;
}

export function CheckRow({ check, footer, ...press }: Props) {
  const { t } = useTranslation();
  const { color, icon } = verdictLook[check.verdict];
  const source = sourceLook[check.sourceType];
  const tint = { color: colors[color] };
  const verdict = t(`verdict.${check.verdict}`);
  const length = formatLength(check);
  const origin = joinFacts(
    check.host ?? t(`source.${check.sourceType}`),
    formatAge(check.createdAt),
  );
  const decided = check.decision !== 'none';
  const spokenScore = joinFacts(
    t('score.outOf', { score: check.score }),
    decided && t(`decision.${check.decision}`),
  );

  return (
    <Card className="gap-0 p-0">
      <Pressable className="flex-row items-center gap-3 p-3" {...press}>
        <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-xl bg-card">
          <Icon name={source.icon} size={24} color={source.color} />
          <Thumbnail check={check} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="detail" numberOfLines={2} className="font-semibold text-ink">
            {check.title}
          </Text>
          <Text variant="caption" scale="control" numberOfLines={1}>
            {origin}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Icon name={icon} size={13} color={color} />
            <Text variant="caption" scale="control" className="pr-1 font-semibold" style={tint}>
              {verdict}
            </Text>
            {length !== null && (
              <Text variant="caption" scale="control">
                {length}
              </Text>
            )}
          </View>
        </View>
        <View
          role="img"
          aria-label={spokenScore}
          // A phone drops a view that only lays out, and its label with it.
          collapsable={false}
          className="min-w-8 items-center gap-1"
        >
          <Text variant="title" scale="figure" style={tint}>
            {check.score}
          </Text>
          {decided && <Icon name={decisionLook[check.decision].icon} size={14} color="muted" />}
        </View>
      </Pressable>
      {footer}
    </Card>
  );
}
