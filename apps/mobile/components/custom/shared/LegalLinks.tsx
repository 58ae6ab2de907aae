import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useOutsideLinks } from '@/lib/links/use-outside-links';

export function LegalLinks() {
  const { t } = useTranslation();
  const { openTerms, openPrivacy } = useOutsideLinks();
  const links = [
    { label: t('legal.terms'), open: openTerms },
    { label: t('legal.privacy'), open: openPrivacy },
  ];
  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ label, open }) => (
        <Pressable key={label} role="link" className="justify-center px-3" onPress={() => open()}>
          <Text variant="caption" scale="control" className="underline">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
