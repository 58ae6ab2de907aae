import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/ui/notice/use-announcement';
import { Body, Footer } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsPlus } from '@/lib/auth/use-session';
import { joinFacts } from '@/lib/format/check';
import { formatProblem } from '@/lib/format/error';

const ICONS: Partial<Record<string, IconName>> = {
  timeout: 'time',
  network: 'offline',
  no_preview: 'lock',
  plus_required: 'image',
  image_unreadable: 'image',
};

/** Failures that would come out the same again. */
const FINAL = ['not_public', 'page_missing', 'unsupported_file', 'image_unreadable'];

interface Props {
  error: { code: string; message: string };
  subject: string;
  onRetry(): void;
  onLeave(): void;
}

export function CheckFailed({ error: { code, message }, subject, onRetry, onLeave }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPlus = useIsPlus();
  const locked = code === 'plus_required' && !isPlus;
  const explanation = code === 'timeout' ? t('checking.timeout') : formatProblem({ code, message });
  useAnnouncement(explanation);

  return (
    <>
      <Body className="justify-center">
        <EmptyState
          testID="checking-error"
          icon={ICONS[code] ?? 'alert'}
          color="fair"
          title={t(code === 'timeout' ? 'checking.timedOut' : 'checking.failed')}
          text={explanation}
        >
          <Text variant="caption" className="text-center">
            {joinFacts(subject, t('checking.free'))}
          </Text>
        </EmptyState>
      </Body>
      <Footer>
        {locked && (
          <Button
            icon="plus"
            label={t('common.seePlus')}
            onPress={() => navigate('Upgrade', { reason: 'image' })}
          />
        )}
        {!locked && !FINAL.includes(code) && (
          <Button icon="recheck" label={t('common.retry')} onPress={() => onRetry()} />
        )}
        <Button variant="secondary" label={t('checking.home')} onPress={onLeave} />
      </Footer>
    </>
  );
}
