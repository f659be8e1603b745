import type { GeofenceTrigger, Person } from '@nearhand/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { StackScreen } from '../../components/StackScreen';
import { Button } from '../../components/ui/Button';
import { ChipButton } from '../../components/ui/ChipButton';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSavedLocations } from '../../hooks/location/useSavedLocations';
import { useCreateGeofence } from '../../hooks/people/usePeopleMutations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CirclePicker } from '../map/CirclePicker';
import { createMapArea, listGeofenceAreas, MAP_AREA_KEY, type GeofenceArea } from './geofenceAreas';

export function GeofenceEditor({ person }: { person: Person }): ReactElement {
  const navigation = useAppNavigation();
  const areas = listGeofenceAreas(person, useSavedLocations());
  const [area, setArea] = useState(areas[0]);
  const [trigger, setTrigger] = useState<GeofenceTrigger>('arrive');
  const createGeofence = useCreateGeofence();

  function saveGeofence({ circle, name }: GeofenceArea): void {
    createGeofence.mutate(
      { body: { ...circle, name, trigger, subjectId: person.userId } },
      { onSuccess: () => navigation.goBack() },
    );
  }

  const footer = (
    <>
      <FailureNotice error={createGeofence.error} />
      <Button
        label="Add alert"
        isDisabled={!area}
        isPending={createGeofence.isPending}
        onPress={() => area && saveGeofence(area)}
      />
    </>
  );

  return (
    <StackScreen
      title="Notify me"
      description={`${person.displayName} is told about this alert and can delete it.`}
      footer={footer}
    >
      <View className="-mb-1.5 gap-1.5">
        <SegmentedControl
          options={[
            { value: 'arrive', label: 'When they arrive at' },
            { value: 'leave', label: 'When they leave' },
          ]}
          selectedValue={trigger}
          onChange={setTrigger}
        />
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-1.5 px-4"
        >
          {(area?.key === MAP_AREA_KEY ? [area, ...areas] : areas).map((option) => (
            <ChipButton
              key={option.key}
              label={option.label}
              isSelected={option.key === area?.key}
              onPress={() => setArea(option)}
            />
          ))}
        </ScrollView>
      </View>
      <CirclePicker
        circle={area?.circle ?? null}
        onCenterChange={(circle) => setArea(createMapArea(circle))}
        onRadiusChange={(circle) => setArea(area && { ...area, circle })}
      />
    </StackScreen>
  );
}
