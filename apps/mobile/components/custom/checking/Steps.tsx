import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

const FIRST_STEP = {
  url: { doing: 'checking.reading', done: 'checking.read' },
  image: { doing: 'checking.sending', done: 'checking.sent' },
} as const;

export function Steps({ kind, scoring }: { kind: 'url' | 'image'; scoring: boolean }) {
  const { t } = useTranslation();
  const steps = [
    { label: t(FIRST_STEP[kind][scoring ? 'done' : 'doing']), reached: true, current: !scoring },
    {
      label: t(scoring ? 'checking.scoring' : 'checking.scoreNext'),
      reached: scoring,
      current: scoring,
    },
  ];
  return (
    <View
      aria-live="polite"
      collapsable={false}
      className="w-full max-w-80 flex-row gap-2 self-center"
    >
      {steps.map(({ label, reached, current }, index) => (
        <View key={index} className="flex-1 gap-2">
          <View className={`h-1 rounded-full ${reached ? 'bg-accent' : 'bg-track'}`} />
          <Text
            variant="detail"
            scale="control"
            className={`text-center ${current ? 'font-semibold text-ink' : 'text-muted'}`}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
