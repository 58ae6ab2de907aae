import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, IconDisc } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsPlus } from '@/lib/auth/use-session';

export function ImageEntry() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPlus = useIsPlus();
  return (
    <Pressable
      testID="home-image"
      aria-label={t(isPlus ? 'home.checkImage' : 'home.checkImageLocked')}
      className="grow"
      onPress={() => (isPlus ? navigate('ImageCheck') : navigate('Upgrade', { reason: 'image' }))}
    >
      <Card className="grow items-center justify-center gap-1.5 p-3">
        <IconDisc name="pickImage" color={isPlus ? 'accent' : 'soft'} />
        <Text variant="detail" scale="control" className="font-semibold text-ink">
          {t('home.checkImage')}
        </Text>
        {!isPlus && (
          <View className="absolute right-2.5 top-2.5">
            <Icon name="lock" size={14} color="accent" />
          </View>
        )}
      </Card>
    </Pressable>
  );
}
