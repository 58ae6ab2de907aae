import type { ExportFormat } from '@forelook/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Body, Screen } from '@/components/ui/screen';
import { showErrorToast } from '@/components/ui/toast';
import { useAccount } from '@/lib/auth/use-account';
import { useSession } from '@/lib/auth/use-session';
import { useOutsideLinks } from '@/lib/links/use-outside-links';
import { TabHeader } from '../shared/Headers';
import { useTask } from '../shared/use-task';
import { AccountGroup } from './AccountGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { profile } = useSession();
  const { signOut } = useAccount();
  const { openPrivacy, openTerms } = useOutsideLinks();
  const signingOut = useTask(showErrorToast);

  async function signOutOrAsk() {
    const { unsent } = await signOut();
    if (unsent > 0) navigate('SignOut', { unsent });
  }

  return (
    <Screen testID="settings">
      <Body>
        <TabHeader title={t('tabs.Settings')} />
        {profile && <AccountGroup profile={profile} />}
        <ListGroup title={t('settings.data')}>
          <ExportRow format="json" />
          <ExportRow format="csv" />
          <ListRow
            icon="privacy"
            title={t('legal.privacy')}
            external
            onPress={() => openPrivacy()}
          />
          <ListRow icon="file" title={t('legal.terms')} external onPress={() => openTerms()} />
        </ListGroup>
        <ListGroup>
          <ListRow
            testID="settings-sign-out"
            icon="signOut"
            title={t('settings.signOut')}
            busy={signingOut.busy}
            onPress={() => signingOut.run(signOutOrAsk)}
          />
          <ListRow
            testID="settings-delete-history"
            icon="trash"
            danger
            title={t('settings.deleteHistory')}
            onPress={() => navigate('DeleteHistory')}
          />
          <ListRow
            testID="settings-delete-account"
            icon="removeAccount"
            danger
            title={t('settings.deleteAccount')}
            onPress={() => navigate('DeleteAccount')}
          />
        </ListGroup>
      </Body>
    </Screen>
  );
}

function ExportRow({ format }: { format: ExportFormat }) {
  const { t } = useTranslation();
  const { exportData } = useAccount();
  const { busy, run } = useTask(showErrorToast);
  return (
    <ListRow
      testID={`settings-export-${format}`}
      icon={format === 'json' ? 'json' : 'table'}
      title={t(`settings.export.${format}.title`)}
      detail={t(`settings.export.${format}.detail`)}
      busy={busy}
      onPress={() => run(() => exportData(format))}
    />
  );
}
