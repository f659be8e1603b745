import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '../../components/ui/BrandMark';
import { Pulse } from '../../components/ui/Pulse';
import { EMPTY_TAB_TITLES, TABS } from '../../features/home/tabs';
import { WatchButton } from '../../features/watch/WatchButton';
import { WatchEntryButton } from '../../features/watch/WatchEntryButton';
import { WatchPage } from '../../features/watch/WatchPage';
import { WatchText } from '../../features/watch/WatchText';
import { useWatchList } from '../../hooks/watch/useWatchList';
import type { ScreenProps } from '../../navigation/routeParams';

export function WatchListScreen({ navigation, route }: ScreenProps<'WatchList'>): ReactElement {
  const { type } = route.params;
  const { data: entries, error, refetch } = useWatchList(type);
  const title = TABS.find(({ targetType }) => targetType === type)?.name ?? '';

  return (
    <WatchPage title={title} onBack={() => navigation.goBack()}>
      {entries?.map((entry) => (
        <WatchEntryButton
          key={entry.id}
          entry={entry}
          onPress={() => navigation.navigate('WatchDetail', { type, id: entry.id })}
        />
      ))}
      {entries?.length === 0 && (
        <View className="items-center gap-2 px-2 pt-2">
          <BrandMark size={40} />
          <WatchText text={`${EMPTY_TAB_TITLES[type]}. Use Nearhand on your phone.`} />
        </View>
      )}
      {!entries && error && (
        <WatchButton
          isPrimary
          icon="refresh"
          label="Try again"
          hint="This didn't load"
          onPress={refetch}
        />
      )}
      {!entries && !error && (
        <Pulse>
          <View accessible role="progressbar" aria-label="Loading" className="gap-1.5">
            <View className="h-12 rounded-sheet bg-navy-inset" />
            <View className="h-12 rounded-sheet bg-navy-inset" />
          </View>
        </Pulse>
      )}
    </WatchPage>
  );
}
