import type { ReactElement } from 'react';

import { Icon } from '../../components/ui/Icon';
import { NavyPanel } from '../../components/ui/NavyPanel';
import { Typography } from '../../components/ui/Typography';
import type { LostModeValues } from './lostModeForm';

export function LostModePreview({ message, contact }: LostModeValues): ReactElement {
  return (
    <NavyPanel isCentered>
      <Icon name="lock-closed" size={26} color="navyText" />
      <Typography variant="heading" color="white" numberOfLines={6} className="text-center">
        {message.trim() || 'Your message'}
      </Typography>
      <Typography variant="detail" color="navyCaption" numberOfLines={1}>
        {contact.trim() || 'Your phone or e-mail'}
      </Typography>
    </NavyPanel>
  );
}
