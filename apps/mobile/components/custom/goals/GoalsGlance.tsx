import { useNavigation } from '@react-navigation/native';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list';
import { Pressable } from '@/components/ui/pressable';
import { useGoals } from '@/lib/goals/use-goals';
import { GoalLine } from './GoalLine';

const SHOWN = 2;

export function GoalsGlance() {
  const { navigate } = useNavigation();
  const active = useGoals().goals.filter(({ goal }) => goal.active);
  if (active.length === 0) return null;
  return (
    <ListGroup>
      {active.slice(0, SHOWN).map((progress) => (
        <Pressable
          key={progress.goal.id}
          testID="home-goal"
          className="flex-row items-center gap-2 py-2.5"
          onPress={() => navigate('Goals')}
        >
          <GoalLine progress={progress} small />
          <Icon name="forward" size={18} color="muted" />
        </Pressable>
      ))}
    </ListGroup>
  );
}
