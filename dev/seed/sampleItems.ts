import { offsetCoordinates, type Coordinates } from '@nearhand/core';

import {
  createFakeAccessory,
  createFakeEarbuds,
  createFakeTag,
  type FakePeripheral,
} from '../fakes/fakePeripherals';
import { INTERSECTIONS } from '../map/intersections';
import { HOME } from './samplePeople';

export interface SampleItem {
  serial: string;
  name: string;
  emoji: string;
  position: Coordinates;
}

export const SAMPLE_ITEMS = {
  keys: {
    serial: 'SAMPLE-KEYS',
    name: 'Keys',
    emoji: '🔑',
    position: offsetCoordinates(HOME, 6, 40),
  },
  backpack: {
    serial: 'SAMPLE-BACKPACK',
    name: 'Backpack',
    emoji: '🎒',
    position: INTERSECTIONS.wallerCentral,
  },
  bike: { serial: 'SAMPLE-BIKE', name: 'Bike', emoji: '🚲', position: INTERSECTIONS.fellCole },
} satisfies Record<string, SampleItem>;

export const UNREGISTERED_TAG_SERIAL = 'TAG-001';

/** The tags of `SAMPLE_ITEMS`, and at Home a tag, an accessory and earbuds that nobody has added. */
export const SAMPLE_PERIPHERALS: FakePeripheral[] = [
  ...Object.values(SAMPLE_ITEMS).map(({ serial, position }) => createFakeTag(serial, { position })),
  createFakeTag(UNREGISTERED_TAG_SERIAL, { position: offsetCoordinates(HOME, 2, 200) }),
  createFakeAccessory('02:00:00:00:00:01', { position: offsetCoordinates(HOME, 3, 120) }),
  createFakeEarbuds('02:00:00:00:00:02', {
    name: 'Sport earbuds',
    position: offsetCoordinates(HOME, 1, 300),
  }),
];
