import { MAX_SEARCH_LENGTH } from '@forelook/contract';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choices } from '@/components/ui/choices';
import { Column, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { formatMinutes } from '@/lib/format/time';
import type { HistoryFilter } from '@/lib/history/use-history';
import { TabHeader } from '../shared/Headers';
import { HistoryList } from './HistoryList';

const FILTERS = ['all', 'saved', 'skipped', 'opened'] as const;
const SPARE_MINUTES = [5, 15, 30];

export function HistoryScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [minutes, setMinutes] = useState<number>();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  return (
    <Screen testID="history">
      <Column className="gap-2.5 pb-3">
        <TabHeader title={t('tabs.History')} />
        <TextField
          testID="history-search"
          label={t('history.search')}
          hideLabel
          icon="search"
          placeholder={t('history.search')}
          clearLabel={t('history.clearSearch')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          className="min-h-11 py-2"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        <Choices
          testID="history-filter"
          label={t('history.filter')}
          choices={FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        {filter === 'saved' && (
          <View className="flex-row items-center gap-3 pl-1">
            <Text variant="detail" scale="control" className="font-semibold">
              {t('history.iHave')}
            </Text>
            <View className="flex-1">
              <Choices
                testID="history-minutes"
                label={t('history.iHave')}
                choices={SPARE_MINUTES.map((value) => ({
                  value,
                  label: formatMinutes(value),
                  spokenLabel: t('history.iHaveSpoken', { minutes: value }),
                }))}
                value={minutes}
                onChange={(value) => setMinutes(value === minutes ? undefined : value)}
              />
            </View>
          </View>
        )}
      </Column>
      <HistoryList
        filter={filter}
        query={query}
        withinMinutes={filter === 'saved' ? minutes : undefined}
      />
    </Screen>
  );
}
