import { LOW_SCORE_BELOW, scoreOf, WORTH_IT_FROM } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { verdictLook } from '@/lib/theme/meanings';
import { ScoreDial } from '../score/ScoreDial';
import { SignalBars } from '../score/SignalBars';
import { Mark } from '../shared/Mark';

const EXAMPLE = { value: 86, bait: 12, cost: 38 };

const BANDS = [
  { verdict: 'skip_it', from: 0, to: LOW_SCORE_BELOW - 1 },
  { verdict: 'maybe_later', from: LOW_SCORE_BELOW, to: WORTH_IT_FROM - 1 },
  { verdict: 'worth_it', from: WORTH_IT_FROM, to: 100 },
] as const;

export function ScorePicture() {
  const { t } = useTranslation();
  return (
    <View className="gap-8">
      <ScoreDial score={scoreOf(EXAMPLE)} testID="onboarding" />
      <View className="flex-row gap-2">
        {BANDS.map(({ verdict, from, to }) => (
          <Card key={verdict} accessible className="flex-1 items-center gap-1 px-1 py-3">
            <Icon name={verdictLook[verdict].icon} color={verdictLook[verdict].color} />
            <Text variant="detail" scale="control" className="text-center font-semibold text-ink">
              {t(`verdict.${verdict}`)}
            </Text>
            <Text variant="caption" scale="control">
              {t('onboarding.band', { from, to })}
            </Text>
          </Card>
        ))}
      </View>
    </View>
  );
}

export function SignalsPicture() {
  const { t } = useTranslation();
  return (
    <Card className="gap-5 p-5">
      <SignalBars
        signals={EXAMPLE}
        reasons={t('onboarding.signals', { returnObjects: true })}
        testID="onboarding"
      />
    </Card>
  );
}

export function FactsPicture() {
  const { t } = useTranslation();
  return (
    <View className="gap-6">
      <View className="items-center">
        <Glow color="accent" size={380} />
        <Mark size={150} />
      </View>
      <ListGroup>
        <ListRow
          icon="check"
          color="good"
          title={t('onboarding.facts.ours')}
          detail={t('onboarding.facts.oursDetail')}
        />
        <ListRow
          icon="close"
          color="poor"
          title={t('onboarding.facts.yours')}
          detail={t('onboarding.facts.yoursDetail')}
        />
      </ListGroup>
    </View>
  );
}
