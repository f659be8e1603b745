import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import type { MessageViewProps } from '../../components/ui/MessageView';
import { FinderCaption } from './FinderCaption';
import { SignalDisc } from './SignalDisc';

/** Explains on a navy screen why the finder cannot run. */
export function FinderPrerequisite({
  icon,
  title,
  description,
  action,
}: MessageViewProps): ReactElement {
  return (
    <>
      <SignalDisc level={1} color="navyBorder">
        <Icon name={icon} size={48} color="white" />
      </SignalDisc>
      <FinderCaption title={title} description={description} />
      {action && <Button {...action} />}
    </>
  );
}
