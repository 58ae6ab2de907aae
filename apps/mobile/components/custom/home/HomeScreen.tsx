import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Body, Screen } from '@/components/ui/screen';
import { useIsPlus } from '@/lib/auth/use-session';
import { useOnline } from '@/lib/network/use-online';
import { GoalsGlance } from '../goals/GoalsGlance';
import { TabHeader } from '../shared/Headers';
import { Mark } from '../shared/Mark';
import { ImageEntry } from './ImageEntry';
import { PasteCard } from './PasteCard';
import { RecentChecks } from './RecentChecks';
import { UsageCard } from './UsageCard';
import { WaitingLinks } from './WaitingLinks';

export function HomeScreen() {
  const { t } = useTranslation();
  const isPlus = useIsPlus();
  const online = useOnline();
  return (
    <Screen testID="home">
      <Body>
        <TabHeader title={t('common.appName')} leading={<Mark size={44} />} />
        {!online && (
          <Notice
            testID="home-offline"
            icon="offline"
            color="fair"
            title={t('offline.title')}
            text={t('offline.home')}
          />
        )}
        <PasteCard />
        <View className="flex-row flex-wrap gap-3">
          <UsageCard />
          <ImageEntry />
        </View>
        <WaitingLinks />
        {isPlus && <GoalsGlance />}
        <RecentChecks />
      </Body>
    </Screen>
  );
}
