import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { useLeave } from './use-leave';

export function TabHeader({ title, leading }: { title: string; leading?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2.5 pb-1 pt-5">
      {leading}
      <Heading variant="display">{title}</Heading>
    </View>
  );
}

export function StackHeader({ title, children }: { title?: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const leave = useLeave();
  return (
    <Column className="flex-row items-center gap-2 py-3">
      <Button size="round" variant="overlay" icon="back" label={t('common.back')} onPress={leave} />
      <View className="flex-1 pl-1">
        {title !== undefined && <Heading variant="title">{title}</Heading>}
      </View>
      {children}
    </Column>
  );
}
