import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

export function LoadFailed({ text, onRetry }: { text: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert"
      color="poor"
      text={text}
      action={
        <Button
          size="small"
          variant="link"
          className="-mr-3"
          label={t('common.retry')}
          onPress={() => onRetry()}
        />
      }
    />
  );
}
