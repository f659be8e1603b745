import type { NotificationLink } from '@nearhand/core';
import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { StackScreen } from '../components/StackScreen';
import { CenteredMessage } from '../components/ui/CenteredMessage';
import type { IconName } from '../components/ui/Icon';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Typography } from '../components/ui/Typography';
import { useNowMs } from '../context/ClockProvider';
import { useNotifications } from '../hooks/account/useNotifications';
import { formatAge } from '../lib/format';
import type { ScreenProps } from '../navigation/routeParams';
import { openNotificationLink } from '../navigation/useAppNavigation';

const LINK_ICONS: Record<NotificationLink['type'], IconName> = {
  device: 'phone-portrait-outline',
  item: 'pricetag-outline',
  person: 'location-outline',
  people: 'person-add-outline',
  family: 'people-outline',
  privacy: 'eye-outline',
  keyRequests: 'key-outline',
  unknownBeacon: 'warning-outline',
};

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const nowMs = useNowMs();
  const { query, notifications } = useNotifications();

  return (
    <StackScreen title="Notifications">
      {!query.data && <QueryFallback queries={[query]} />}
      {query.data && notifications.length === 0 && (
        <CenteredMessage
          icon="notifications"
          title="Nothing yet"
          description="Arrivals, found items and changes to your account will appear here."
        />
      )}
      {notifications.length > 0 && (
        <RowGroup>
          {notifications.map(({ id, title, body, link, createdAt }) => (
            <Row
              key={id}
              icon={link ? LINK_ICONS[link.type] : 'notifications-outline'}
              title={title}
              subtitle={
                <>
                  <Typography variant="detail" color="muted">
                    {body}
                  </Typography>
                  <Typography variant="caption" color="muted" className="mt-1">
                    {formatAge(createdAt, nowMs)}
                  </Typography>
                </>
              }
              onPress={link ? () => openNotificationLink(navigation, link) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </StackScreen>
  );
}
