import { useState } from 'react';
import { View } from 'react-native';
import { Glow } from '@/components/ui/glow';
import { Body, Footer, Screen } from '@/components/ui/screen';
import { useSession } from '@/lib/auth/use-session';
import { LegalLinks } from '../shared/LegalLinks';
import { Mark } from '../shared/Mark';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const { lastEmail } = useSession();
  const [{ email, sent }, setStep] = useState({ email: lastEmail ?? '', sent: false });

  return (
    <Screen testID="sign-in">
      <Body className="pb-0">
        <View className="grow justify-center gap-4 pt-6">
          <View className="items-center">
            <Glow color="accent" size={300} />
            <Mark size={96} />
          </View>
          {sent ? (
            <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
          ) : (
            <EmailStep
              email={email}
              onSent={(address) => setStep({ email: address, sent: true })}
            />
          )}
        </View>
        <Footer>
          <LegalLinks />
        </Footer>
      </Body>
    </Screen>
  );
}
