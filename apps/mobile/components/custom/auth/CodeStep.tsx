import { cleanCode, CODE_LENGTH, CODE_RESEND_SECONDS } from '@forelook/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Heading, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useSignIn } from '@/lib/auth/use-sign-in';
import { useTask } from '../shared/use-task';

export function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useTranslation();
  const { requestCode, verifyCode } = useSignIn();
  const [code, setCode] = useState('');
  const [sends, setSends] = useState(1);
  const verifying = useTask();
  const resending = useTask(showErrorToast);

  const verify = (digits: string) => verifying.run(() => verifyCode(email, digits));

  function type(text: string) {
    const digits = cleanCode(text).slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void verify(digits);
  }

  async function resend() {
    await requestCode(email);
    setCode('');
    setSends(sends + 1);
    showToast({ message: t('signIn.resent'), icon: 'email' });
  }

  return (
    <>
      <View className="gap-2 pb-2">
        <Heading variant="title" className="text-center text-3xl">
          {t('signIn.codeTitle')}
        </Heading>
        <Text className="text-center">{t('signIn.codeText', { digits: CODE_LENGTH, email })}</Text>
      </View>
      <TextField
        testID="sign-in-code"
        label={t('signIn.code')}
        placeholder={'•'.repeat(CODE_LENGTH)}
        value={code}
        onChangeText={type}
        error={code.length === CODE_LENGTH ? verifying.error : null}
        className="text-center text-[24px] font-bold tracking-[10px]"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t('signIn.verify')}
        busy={verifying.busy}
        disabled={code.length < CODE_LENGTH}
        onPress={() => verify(code)}
      />
      <View className="items-center">
        <ResendButton key={sends} busy={resending.busy} onPress={() => resending.run(resend)} />
        <Button size="small" variant="plain" label={t('signIn.changeEmail')} onPress={onBack} />
      </View>
    </>
  );
}

/** Counts by the clock, because timers stop while the user is in their mail app. */
function ResendButton(props: { busy: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(CODE_RESEND_SECONDS);
  useEffect(() => {
    const due = Date.now() + CODE_RESEND_SECONDS * 1000;
    const timer = setInterval(
      () => setSeconds(Math.max(0, Math.ceil((due - Date.now()) / 1000))),
      500,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      size="small"
      variant={seconds > 0 ? 'plain' : 'link'}
      disabled={seconds > 0}
      className="opacity-100"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      {...props}
    />
  );
}
