import type { Reflection } from '@forelook/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list';
import { feelingLook } from '@/lib/theme/meanings';

export function ReflectionCard({ reflection }: { reflection: Reflection }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { feeling, rating, note, checkId } = reflection;
  return (
    <ListGroup title={t('reflection.yours')}>
      <ListRow
        testID="result-reflection"
        {...feelingLook[feeling]}
        title={t('reflection.summary', { feeling: t(`feeling.${feeling}`), rating })}
        detail={note || undefined}
        onPress={() => navigate('Reflection', { id: checkId })}
      />
    </ListGroup>
  );
}
