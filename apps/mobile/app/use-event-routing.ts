import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useAppEvents } from '@/lib/runtime/use-app-events';
import type { ScreenProps } from './routes';

/** Turns what happens below the screens, such as a share arriving, into a route or a toast. */
export function useEventRouting(navigation: ScreenProps<'Tabs'>['navigation']) {
  const { t } = useTranslation();
  const isChecking = () => navigation.getState().routes.some(({ name }) => name === 'Checking');

  useAppEvents((event) => {
    switch (event.type) {
      case 'home':
        return navigation.popTo('Tabs', { screen: 'Home' });
      case 'checking':
        if (isChecking()) return;
        navigation.popTo('Tabs');
        return navigation.navigate('Checking');
      case 'result':
        navigation.popTo('Tabs');
        return navigation.navigate('Result', {
          id: event.id,
          arrival: event.repeat ? 'repeat' : undefined,
        });
      case 'upgrade':
        if (isChecking()) navigation.popTo('Tabs');
        return navigation.navigate('Upgrade', { reason: event.reason });
      case 'finished_anyway':
        return showToast({
          message: t('checking.finishedAnyway'),
          action: {
            label: t('checking.view'),
            onPress: () => navigation.navigate('Result', { id: event.id }),
          },
          durationMs: 8000,
        });
      case 'link_waiting':
        return showToast({ message: t(`waiting.${event.why}`), icon: 'time', color: 'fair' });
      case 'change_dropped':
        return showErrorToast(t('sync.dropped', { reason: event.message }));
      case 'browser_failed':
        return showErrorToast(t('common.noBrowser'));
      case 'storage_failed':
        return showErrorToast(t('sync.storageFailed'));
    }
  });
}
