import type { ScoredCheck } from '@forelook/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list';
import { formatAge } from '@/lib/format/time';

export function Evidence({ check }: { check: ScoredCheck }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { basis, scorer, baitPhrases, paywalled, value, bait, cost } = check;
  return (
    <ListGroup title={t('result.evidence')}>
      {basis && (
        <ListRow
          testID="result-basis"
          icon="read"
          title={t(`result.basis.${basis}`)}
          detail={
            scorer ? t(`result.scorer.${scorer}`, { age: formatAge(check.createdAt) }) : undefined
          }
        />
      )}
      {baitPhrases.length > 0 && (
        <ListRow
          icon="bait"
          color="poor"
          title={t('result.baitPhrases')}
          detail={baitPhrases.map((text) => t('result.quoted', { text })).join(', ')}
        />
      )}
      {paywalled && (
        <ListRow
          icon="lock"
          color="fair"
          title={t('result.paywallTitle')}
          detail={t('result.paywallDetail')}
        />
      )}
      <ListRow
        testID="result-sum"
        icon="sum"
        title={t('result.sum')}
        onPress={() => navigate('Arithmetic', { value, bait, cost })}
      />
    </ListGroup>
  );
}
