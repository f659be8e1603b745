import type { ReactElement } from 'react';

import { PeopleList } from '../features/people/PeopleList';
import { PersonDetail } from '../features/people/PersonDetail';
import { useResource } from '../hooks/useResource';
import { useTabSelection } from '../navigation/useTabSelection';

export function PeopleScreen(): ReactElement {
  const { selectedId, selectTarget, clearSelection } = useTabSelection();
  const person = useResource('people').data?.find(({ userId }) => userId === selectedId);

  return person ? (
    <PersonDetail key={person.userId} person={person} onClose={clearSelection} />
  ) : (
    <PeopleList onSelect={selectTarget} />
  );
}
