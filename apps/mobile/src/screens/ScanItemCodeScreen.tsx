import { useRef, useState, type ReactElement } from 'react';

import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { CenteredMessage } from '../components/ui/CenteredMessage';
import { Notice } from '../components/ui/Notice';
import { usePlatform } from '../context/serviceContexts';
import { ScanFrame } from '../features/items/ScanFrame';
import { usePermissionPrerequisite } from '../features/permissions/usePrerequisite';
import { parseTagCode } from '../lib/tagCode';
import type { ScreenProps } from '../navigation/routeParams';

export function ScanItemCodeScreen({ navigation }: ScreenProps<'ScanItemCode'>): ReactElement {
  const { CodeScanner, haptics } = usePlatform();
  const prerequisite = usePermissionPrerequisite(
    'camera',
    'Nearhand uses the camera to read the code on your tag.',
  );
  const [hasInvalidCode, setHasInvalidCode] = useState(false);
  const hasAcceptedCode = useRef(false);

  function handleCode(code: string): void {
    const serial = parseTagCode(code);
    setHasInvalidCode(serial === null);

    if (serial !== null && !hasAcceptedCode.current) {
      hasAcceptedCode.current = true;
      haptics.playImpact('medium');
      navigation.replace('NewItem', { kind: 'tag', serial });
    }
  }

  return (
    <StackScreen
      title="Scan its code"
      footer={
        <Button
          variant="secondary"
          label="Type the serial number instead"
          onPress={() => navigation.replace('NewItem', { kind: 'tag' })}
        />
      }
    >
      {prerequisite ? (
        <CenteredMessage {...prerequisite} />
      ) : (
        <>
          <ScanFrame>
            <CodeScanner onCodeScanned={handleCode} />
          </ScanFrame>
          {hasInvalidCode ? (
            <Notice
              tone="warning"
              icon="alert-circle-outline"
              text="That code has no serial number in it. Try another code on the tag or its box."
            />
          ) : (
            <Notice icon="scan-outline" text="Hold the tag's code inside the frame." />
          )}
        </>
      )}
    </StackScreen>
  );
}
