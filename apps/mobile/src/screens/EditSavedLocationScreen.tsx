import { MAX_NAME_LENGTH, MIN_RADIUS_M, nameSchema } from '@nearhand/core';
import { useEffect, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { DiscardGuard } from '../components/DiscardGuard';
import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { FailureNotice } from '../components/ui/FailureNotice';
import { TextField } from '../components/ui/TextField';
import { CirclePicker, createCircle } from '../features/map/CirclePicker';
import { DeleteLocationButton } from '../features/settings/DeleteLocationButton';
import { useCurrentFix } from '../hooks/location/useCurrentFix';
import {
  useDeleteSavedLocation,
  useSavedLocations,
  useSaveLocation,
} from '../hooks/location/useSavedLocations';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { HOME_LOCATION_ID } from '../lib/savedLocations';
import type { ScreenProps } from '../navigation/routeParams';

const savedLocationFormSchema = z.object({ name: nameSchema });

export function EditSavedLocationScreen({
  navigation,
  route,
}: ScreenProps<'EditSavedLocation'>): ReactElement {
  const { savedLocationId } = route.params;
  const isHome = savedLocationId === HOME_LOCATION_ID;
  const savedLocation = useSavedLocations().find(({ id }) => id === savedLocationId);
  const currentFix = useCurrentFix();
  const center = savedLocation ?? currentFix;
  const [initialCircle] = useState(
    center && createCircle(center, savedLocation?.radiusM ?? MIN_RADIUS_M),
  );
  const [circle, setCircle] = useState(initialCircle);
  const form = useSchemaForm(savedLocationFormSchema, {
    name: isHome ? 'Home' : (savedLocation?.name ?? ''),
  });
  const saveLocation = useSaveLocation(savedLocationId);
  const deleteLocation = useDeleteSavedLocation();
  const isEdited = form.formState.isDirty || circle !== initialCircle;
  const isFinished = saveLocation.isSuccess || deleteLocation.isSuccess;
  const submitForm = form.handleSubmit(
    ({ name }) => circle && saveLocation.mutate({ ...circle, name }),
  );

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const footer = (
    <>
      <FailureNotice error={saveLocation.error} />
      <Button
        label="Save"
        isDisabled={circle === null}
        isPending={saveLocation.isPending}
        onPress={submitForm}
      />
      {savedLocation && (
        <DeleteLocationButton savedLocation={savedLocation} deletion={deleteLocation} />
      )}
    </>
  );

  return (
    <StackScreen
      title={isHome ? 'Home' : (savedLocation?.name ?? 'New place')}
      description={
        isHome ? 'Your family can see this place and choose it for arrival alerts.' : undefined
      }
      footer={footer}
    >
      {!isHome && (
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Work"
          characterLimit={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
      )}
      <CirclePicker circle={circle} onCenterChange={setCircle} onRadiusChange={setCircle} />
      <DiscardGuard hasUnsavedChanges={isEdited && !isFinished} />
    </StackScreen>
  );
}
