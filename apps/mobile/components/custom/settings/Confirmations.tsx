import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/lib/auth/use-account';
import { useSession } from '@/lib/auth/use-session';
import { useOutsideLinks } from '@/lib/links/use-outside-links';
import { useLeave } from '../shared/use-leave';
import { ConfirmSheet } from './ConfirmSheet';

export function SignOutSheet({ route: { params } }: ScreenProps<'SignOut'>) {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      text={t('signOut.text', { count: params.unsent })}
      confirmLabel={t('signOut.confirm')}
      onConfirm={() => signOut({ discard: true })}
    />
  );
}

export function DeleteHistorySheet() {
  const { t } = useTranslation();
  const { deleteHistory } = useAccount();
  const leave = useLeave();
  return (
    <ConfirmSheet
      title={t('deleteHistory.title')}
      text={t('deleteHistory.text')}
      confirmLabel={t('settings.deleteHistory')}
      onConfirm={async () => {
        await deleteHistory();
        leave();
        showToast({ message: t('deleteHistory.done') });
      }}
    />
  );
}

export function DeleteAccountSheet() {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { deleteAccount } = useAccount();
  const { manageSubscription } = useOutsideLinks();
  const [typed, setTyped] = useState('');
  const word = t('deleteAccount.word');
  return (
    <ConfirmSheet
      title={t('deleteAccount.title')}
      text={t('deleteAccount.text')}
      confirmLabel={t('settings.deleteAccount')}
      locked={typed.trim().toUpperCase() !== word}
      onConfirm={async () => {
        await deleteAccount();
        showToast({ message: t('deleteAccount.done') });
      }}
    >
      <Notice icon="subscription" color="fair" text={t('deleteAccount.subscription')} />
      {profile?.subscription && (
        <Button
          size="small"
          variant="secondary"
          icon="open"
          label={t('settings.manage')}
          onPress={() => manageSubscription()}
        />
      )}
      <TextField
        testID="confirm-word"
        label={t('deleteAccount.field', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
