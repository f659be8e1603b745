import type { Person } from '@nearhand/core';
import type { ReactElement } from 'react';

import { ModalSheet } from '../../components/ui/ModalSheet';
import { useShareBackSheet } from './useShareBackSheet';

interface ShareBackSheetProps {
  person: Person;
  onClose: () => void;
}

export function ShareBackSheet({ person, onClose }: ShareBackSheetProps): ReactElement {
  return <ModalSheet {...useShareBackSheet(person, onClose)} />;
}
