import type { SavedLocation } from '@nearhand/core';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ModalSheet } from '../../components/ui/ModalSheet';
import type { Mutation } from '../../hooks/useRouteMutation';

interface DeleteLocationButtonProps {
  savedLocation: SavedLocation;
  deletion: Mutation<string>;
}

export function DeleteLocationButton({
  savedLocation,
  deletion,
}: DeleteLocationButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="secondary" label="Delete place" onPress={() => setIsConfirming(true)} />
      {isConfirming && !deletion.isSuccess && (
        <ModalSheet
          title={`Delete ${savedLocation.name}?`}
          description="Your locations there will show as coordinates."
          error={deletion.error}
          actions={[
            {
              label: 'Delete place',
              variant: 'danger',
              isPending: deletion.isPending,
              onPress: () => deletion.mutate(savedLocation.id),
            },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
