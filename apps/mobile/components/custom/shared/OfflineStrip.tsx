import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/lib/network/use-online';

const FLICKER_MS = 2000;

export function OfflineStrip() {
  return useOnline() ? null : <LateStrip />;
}

function LateStrip() {
  const { t } = useTranslation();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), FLICKER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!due) return null;
  return (
    <View
      role="status"
      testID="offline-strip"
      className="flex-row items-center justify-center gap-2 pt-2.5"
    >
      <Icon name="offline" size={14} color="fair" />
      <Text variant="caption" scale="control" className="shrink font-medium text-fair">
        {t('offline.strip')}
      </Text>
    </View>
  );
}
