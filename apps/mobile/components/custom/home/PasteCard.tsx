import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLinkField } from '@/lib/checking/use-link-field';
import { useOnline } from '@/lib/network/use-online';
import { useResetTime } from '../shared/use-reset-time';

export function PasteCard() {
  const { t } = useTranslation();
  const { text, setText, error, submit, pasteFromClipboard } = useLinkField();
  const online = useOnline();
  const time = useResetTime();

  const ownWords: Partial<Record<string, string>> = t('home.errors', {
    returnObjects: true,
    time,
  });

  function check() {
    Keyboard.dismiss();
    if (online) submit();
  }

  return (
    <Card>
      <Heading>{t('home.prompt')}</Heading>
      <TextField
        testID="home-link"
        label={t('home.field')}
        hideLabel
        icon="link"
        placeholder={t('home.fieldHint')}
        clearLabel={t('home.clear')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={check}
        error={error && (ownWords[error.code] ?? error.message)}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="secondary"
          icon="paste"
          className="grow"
          label={t('home.paste')}
          onPress={() => pasteFromClipboard()}
        />
        <Button
          testID="home-check"
          className="min-h-11 grow-[4]"
          label={t('home.check')}
          disabled={!online}
          onPress={check}
        />
      </View>
    </Card>
  );
}
