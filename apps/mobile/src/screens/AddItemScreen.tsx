import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenLinkRow } from '../components/ScreenLinkRow';
import { StackScreen } from '../components/StackScreen';
import { MessageView } from '../components/ui/MessageView';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { UnlockOptions } from '../features/keys/UnlockOptions';
import { useBluetoothPrerequisite } from '../features/permissions/usePrerequisite';
import { useAccountKeyStatus } from '../hooks/keys/useAccountKey';
import type { ScreenProps } from '../navigation/routeParams';

export function AddItemScreen({ navigation }: ScreenProps<'AddItem'>): ReactElement {
  const bluetoothPrerequisite = useBluetoothPrerequisite('');
  if (useAccountKeyStatus() === 'locked') {
    return <UnlockOptions />;
  }

  return (
    <StackScreen title="Add item">
      <View className="pt-4">
        <MessageView
          icon="pricetag"
          emojis={['🔑', '🎒', '🧳']}
          title="How do you want to add it?"
          description="Nearhand works with Eddystone beacons and Bluetooth key finders."
        />
      </View>
      <RowGroup>
        <ScreenLinkRow
          icon="bluetooth"
          title="Search nearby"
          subtitle={bluetoothPrerequisite?.title ?? 'Hold the tag next to this phone'}
          screen="ScanForItem"
        />
        <ScreenLinkRow
          icon="qr-code-outline"
          title="Scan its code"
          subtitle="Use the camera"
          screen="ScanItemCode"
        />
        <Row
          icon="keypad-outline"
          title="Type its serial number"
          subtitle="It's on the tag or its box"
          onPress={() => navigation.navigate('NewItem', { kind: 'tag' })}
        />
      </RowGroup>
    </StackScreen>
  );
}
