import { codeRequestSchema, type Provider } from '@forelook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ErrorLine, Notice } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useSession } from '@/lib/auth/use-session';
import { useSignIn } from '@/lib/auth/use-sign-in';
import { useTask } from '../shared/use-task';

export function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { t } = useTranslation();
  const { expired } = useSession();
  const { providers, requestCode } = useSignIn();
  const sending = useTask();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  const submit = form.handleSubmit((values) =>
    sending.run(async () => {
      await requestCode(values.email);
      onSent(values.email);
    }),
  );

  return (
    <>
      <View className="gap-2 pb-2">
        <Heading variant="title" className="text-center text-3xl">
          {t('signIn.title')}
        </Heading>
        <Text className="text-center">{t('signIn.text')}</Text>
      </View>
      {expired && <Notice icon="info" color="fair" text={t('signIn.expired')} />}
      <TextField
        testID="sign-in-email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailHint')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
        error={fieldState.error?.message ?? sending.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        trailing={
          <Button
            size="round"
            icon="next"
            label={t('signIn.send')}
            busy={sending.busy}
            onPress={() => submit()}
          />
        }
      />
      {providers.length > 0 && (
        <View className="gap-3">
          <View className="flex-row items-center gap-3 pb-1">
            <View className="h-px flex-1 bg-edge" />
            <Text variant="detail">{t('signIn.or')}</Text>
            <View className="h-px flex-1 bg-edge" />
          </View>
          {providers.map((provider) => (
            <ProviderButton key={provider} provider={provider} />
          ))}
        </View>
      )}
    </>
  );
}

function ProviderButton({ provider }: { provider: Provider }) {
  const { t } = useTranslation();
  const { signInWith } = useSignIn();
  const { busy, error, run } = useTask();
  return (
    <>
      <Button
        variant="secondary"
        label={t(`signIn.${provider}`)}
        busy={busy}
        onPress={() => run(() => signInWith(provider))}
      />
      <ErrorLine message={error} />
    </>
  );
}
