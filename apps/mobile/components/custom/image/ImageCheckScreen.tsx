import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Body, Footer, Screen } from '@/components/ui/screen';
import { useImageCheck } from '@/lib/images/use-image-check';
import { useOnline } from '@/lib/network/use-online';
import { useServices } from '@/lib/runtime/context';
import { StackHeader } from '../shared/Headers';

export function ImageCheckScreen() {
  const { t } = useTranslation();
  const { picked, problem, busy, pick, submit } = useImageCheck();
  const services = useServices();
  const online = useOnline();
  const ready = problem ? null : picked;

  return (
    <Screen testID="image">
      <StackHeader title={t('image.title')} />
      <Body className="pb-1">
        <Card
          aria-live="polite"
          collapsable={false}
          className="min-h-56 grow justify-center overflow-hidden"
        >
          {problem && (
            <EmptyState
              testID="image-problem"
              icon={problem === 'permission' ? 'lock' : 'warning'}
              color="fair"
              title={t(`image.problems.${problem}.title`)}
              text={t(`image.problems.${problem}.text`)}
            >
              {problem === 'permission' && (
                <Button
                  size="small"
                  variant="secondary"
                  icon="settings"
                  label={t('image.settings')}
                  onPress={() => services.openSystemSettings()}
                />
              )}
            </EmptyState>
          )}
          {!problem && !picked && (
            <EmptyState
              icon="pickImage"
              color="accent"
              title={t('image.emptyTitle')}
              text={t('image.emptyText')}
            />
          )}
          {ready && (
            <Image
              testID="image-preview"
              source={{ uri: ready.uri }}
              accessible
              accessibilityLabel={t('image.preview')}
              contentFit="contain"
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
          <View className="absolute left-3 top-3">
            <Badge icon="lock" color="good" label={t('image.private')} />
          </View>
        </Card>
        <Notice icon="privacy" color="good" text={t('image.promise')} />
        {!online && <Notice icon="offline" color="fair" text={t('offline.title')} />}
      </Body>
      <Footer>
        {ready && (
          <Button
            testID="image-submit"
            label={t('image.submit')}
            disabled={!online || busy}
            onPress={() => submit()}
          />
        )}
        <Button
          testID="image-pick"
          variant={ready ? 'secondary' : 'primary'}
          label={t(ready ? 'image.pickAnother' : 'image.pick')}
          busy={busy}
          onPress={() => pick()}
        />
      </Footer>
    </Screen>
  );
}
