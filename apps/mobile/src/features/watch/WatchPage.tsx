import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CONNECTION_PROBLEMS } from '../../components/connectionProblems';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { usePlatform } from '../../context/serviceContexts';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { WatchText } from './WatchText';

interface WatchPageProps extends PropsWithChildren {
  title: string;
  description?: string;
  onBack?: () => void;
}

/** A scrolling column, inset so that a round screen clips neither its first nor its last line. */
export function WatchPage({ title, description, onBack, children }: WatchPageProps): ReactElement {
  const { isScreenRound } = usePlatform().deviceInfo;
  const connectionStatus = useConnectionStatus();
  const heading = (
    <Typography
      role="heading"
      variant="bodyMedium"
      color="white"
      numberOfLines={onBack ? 1 : 3}
      className="shrink text-center"
    >
      {title}
    </Typography>
  );

  return (
    <ScrollView className="flex-1 bg-backdrop" keyboardShouldPersistTaps="handled">
      <View className={`gap-1.5 ${isScreenRound ? 'px-[9%] pb-14 pt-2' : 'px-2 pb-3'}`}>
        {onBack ? (
          <Touchable
            aria-label={`Back from ${title}`}
            className="-mb-1.5 min-h-12 flex-row items-center justify-center pl-3 pr-6"
            onPress={onBack}
          >
            <Icon name="chevron-back" size={18} color="navyCaption" />
            {heading}
          </Touchable>
        ) : (
          <View className="px-4 pb-1 pt-3.5">{heading}</View>
        )}
        {connectionStatus !== 'online' && (
          <WatchText text={CONNECTION_PROBLEMS[connectionStatus].title} isWarning />
        )}
        {description !== undefined && <WatchText text={description} />}
        {children}
      </View>
    </ScrollView>
  );
}
