import type { User } from '@nearhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetTrigger } from '../../components/SheetTrigger';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import { NavyPanel } from '../../components/ui/NavyPanel';
import { Typography } from '../../components/ui/Typography';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard({ user }: { user: User }): ReactElement {
  return (
    <NavyPanel>
      <View className="-mr-1.5 flex-row items-center gap-3.5">
        <Avatar displayName={user.displayName} size={56} />
        <View className="flex-1">
          <Typography variant="title" color="white" numberOfLines={1}>
            {user.displayName}
          </Typography>
          <Typography variant="detail" color="navyCaption" numberOfLines={1}>
            {user.email}
          </Typography>
        </View>
        <SheetTrigger
          renderTrigger={(openSheet) => (
            <IconButton
              variant="navy"
              icon="create-outline"
              label="Edit profile"
              onPress={openSheet}
            />
          )}
          renderSheet={(closeSheet) => <ProfileSheet user={user} onClose={closeSheet} />}
        />
      </View>
    </NavyPanel>
  );
}
