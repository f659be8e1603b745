import type { Coordinates } from '@nearhand/core';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { MapCamera, MapMarker } from '../../../apps/mobile/src/platform/map';
import { SAMPLE_ITEMS } from '../../seed/sampleItems';
import { HOME, SCHOOL, STUDIO } from '../../seed/samplePeople';
import { PreviewMapView } from '../map/PreviewMapView';
import { useControls, usePhoneState } from '../phone/controlsContext';
import { PanelSection } from './PanelSection';
import { SliderRow } from './SliderRow';
import { useWalk } from './useWalk';

const CAMERA: MapCamera = { center: HOME, zoom: 14.5 };

const DESTINATIONS = [
  { name: 'Home', position: HOME },
  { name: 'Studio', position: STUDIO },
  { name: 'School', position: SCHOOL },
  ...Object.values(SAMPLE_ITEMS),
];

function createPhoneMarker(coordinates: Coordinates): MapMarker {
  return {
    id: 'phone',
    coordinates,
    content: <span className="panel-map-marker" />,
    appearanceKey: 'phone',
    width: 16,
    height: 16,
    anchor: 'center',
    zIndex: 0,
    accessibilityLabel: 'The preview phone',
  };
}

export function PositionSection(): ReactElement {
  const { setState } = useControls();
  const { position, headingDeg } = usePhoneState();
  const startWalk = useWalk();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <PanelSection title="Position">
      <small>Choose a place, or a point on the map, to walk there.</small>
      <div className="panel-buttons">
        {DESTINATIONS.map((destination) => (
          <button key={destination.name} onClick={() => startWalk(destination.position)}>
            {destination.name}
          </button>
        ))}
      </div>
      <div className="panel-map">
        <PreviewMapView
          camera={CAMERA}
          isCameraAnimated={false}
          padding={{ top: 0, bottom: 0 }}
          colorScheme={colorScheme}
          markers={position === null ? [] : [createPhoneMarker(position)]}
          circles={[]}
          polylines={[]}
          onMapPress={startWalk}
        />
      </div>
      <SliderRow
        label="Heading"
        value={headingDeg ?? 0}
        max={359}
        unit="°"
        onChange={(value) => setState({ headingDeg: value })}
      />
    </PanelSection>
  );
}
