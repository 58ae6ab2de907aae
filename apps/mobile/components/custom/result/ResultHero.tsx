import { clamp, type ScoredCheck } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Badge } from '@/components/ui/badge';
import { Glow } from '@/components/ui/glow';
import { Column } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { formatLength, joinFacts } from '@/lib/format/check';
import { sourceLook } from '@/lib/theme/meanings';
import { colors } from '@/lib/theme/tokens';
import { Thumbnail } from '../history/Thumbnail';
import { MarkedTitle } from './MarkedTitle';

const HEADER_HEIGHT = 68;

export function ResultHero({ check }: { check: ScoredCheck }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const source = sourceLook[check.sourceType];
  const length = formatLength(check);
  const pictured = check.thumbnailUrl !== null || check.inputKind === 'image';
  // The picture takes only the room that the score and its bars leave.
  const spare = pictured ? clamp((height - 740) / 2, 0, 170) : 0;
  const clearing = HEADER_HEIGHT + spare;

  return (
    <View className="w-full max-w-[600px] self-center">
      <View
        aria-hidden
        className="absolute inset-x-0 overflow-hidden rounded-t-3xl"
        style={{ height: clearing + 60 }}
      >
        <Glow color={source.color} size={640} />
        <Thumbnail check={check} />
        <FadeToPage />
      </View>
      <View style={{ height: clearing }} />
      <Column className="gap-1">
        <View className="flex-row flex-wrap gap-1.5 pb-1">
          <Badge
            testID="result-source"
            icon={source.icon}
            label={t(`source.${check.sourceType}`)}
          />
          {length !== null && <Badge testID="result-length" icon="time" label={length} />}
          {check.paywalled && <Badge icon="lock" color="fair" label={t('result.paywall')} />}
          {check.inputKind === 'image' && (
            <Badge icon="lock" color="good" label={t('image.private')} />
          )}
        </View>
        <MarkedTitle title={check.title} phrases={check.baitPhrases} />
        {check.host !== null && (
          <Text testID="result-host" variant="detail" numberOfLines={2} className="text-muted">
            {joinFacts(check.host, check.author)}
          </Text>
        )}
      </Column>
    </View>
  );
}

function FadeToPage() {
  return (
    <View className="absolute -inset-px">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.25" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.page} stopOpacity={0.35} />
            <Stop offset="0.82" stopColor={colors.page} stopOpacity={0.85} />
            <Stop offset="1" stopColor={colors.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}
