import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Heading, Text } from '@/components/ui/text';
import { useWaitingLinks } from '@/lib/checking/use-waiting-links';
import { joinFacts } from '@/lib/format/check';
import { formatAge } from '@/lib/format/time';
import { useOnline } from '@/lib/network/use-online';

export function WaitingLinks() {
  const { t } = useTranslation();
  const { links, check, remove } = useWaitingLinks();
  const online = useOnline();
  if (links.length === 0) return null;

  return (
    <View testID="home-waiting" className="gap-2 pt-2">
      <Heading>{t('waiting.title')}</Heading>
      <ListGroup>
        {links.map(({ url, host, addedAt }) => (
          <View key={url} className="-mr-3 flex-row items-center py-2.5">
            <View className="flex-1 pr-3">
              <Text variant="label" numberOfLines={1}>
                {host}
              </Text>
              <Text variant="caption" numberOfLines={1}>
                {joinFacts(formatAge(addedAt), url.split('/').slice(3).join('/'))}
              </Text>
            </View>
            <Button
              size="small"
              variant="secondary"
              label={t('home.check')}
              aria-label={t('waiting.check', { host })}
              disabled={!online}
              onPress={() => check(url)}
            />
            <Button
              size="round"
              variant="plain"
              icon="close"
              label={t('waiting.remove', { host })}
              onPress={() => remove(url)}
            />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
