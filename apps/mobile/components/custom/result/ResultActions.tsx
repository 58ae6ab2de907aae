import type { ScoredCheck } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Footer } from '@/components/ui/screen';
import { useGoalAtRisk } from '@/lib/goals/use-goal-at-risk';
import { useCheckActions } from '@/lib/history/use-check-actions';
import { useFeelingPrompt } from '@/lib/reflections/use-feeling-prompt';
import { decisionLook } from '@/lib/theme/meanings';
import { FeelingPrompt } from '../reflection/FeelingPrompt';
import { DecisionLine } from './DecisionLine';

const ACTIONS = [
  { name: 'open', decision: 'opened', suggestedBy: 'worth_it' },
  { name: 'save', decision: 'saved', suggestedBy: 'maybe_later' },
  { name: 'skip', decision: 'skipped', suggestedBy: 'skip_it' },
] as const;

const ROOM_FOR_ICONS = 380;

export function ResultActions({ check }: { check: ScoredCheck }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { open, decide } = useCheckActions();
  const goal = useGoalAtRisk(check);
  const asking = useFeelingPrompt().check?.id === check.id;

  return (
    <Footer className="border-t border-edge bg-chrome">
      {asking && <FeelingPrompt />}
      {!asking && check.decision !== 'none' && <DecisionLine check={check} />}
      {goal && (
        <Notice
          testID="result-goal-warning"
          icon="goal"
          color="fair"
          text={t('result.goalAtRisk', { count: goal.target })}
        />
      )}
      <View className="flex-row gap-2">
        {ACTIONS.filter(({ name }) => name !== 'open' || check.url !== null).map(
          ({ name, decision, suggestedBy }) => (
            <Button
              key={name}
              testID={`result-${name}`}
              label={t(`result.${name}`)}
              icon={width / fontScale >= ROOM_FOR_ICONS ? decisionLook[decision].icon : undefined}
              variant={check.verdict === suggestedBy ? 'primary' : 'secondary'}
              className={`grow px-2.5 ${name === 'save' ? 'shrink' : ''}`}
              onPress={() => (decision === 'opened' ? open(check) : decide(check, decision))}
            />
          ),
        )}
      </View>
    </Footer>
  );
}
