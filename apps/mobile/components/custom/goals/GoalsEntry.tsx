import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list';
import { useIsPlus } from '@/lib/auth/use-session';
import { useGoals } from '@/lib/goals/use-goals';

/** The way to Goals. Without Plus it is there only for someone who has goals to read. */
export function GoalsEntry() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPlus = useIsPlus();
  const { goals } = useGoals();
  if (!isPlus && goals.length === 0) return null;

  const onTrack = goals.filter(({ state }) => state === 'on_track').length;
  const total = onTrack + goals.filter(({ state }) => state === 'off_track').length;
  const standing = total > 0 ? t('goals.entryCount', { onTrack, total }) : t('goals.entry');
  return (
    <ListGroup>
      <ListRow
        testID="patterns-goals"
        icon="goal"
        color="accent"
        title={t('goals.title')}
        detail={isPlus ? standing : t('goals.entryLocked')}
        onPress={() => navigate('Goals')}
      />
    </ListGroup>
  );
}
