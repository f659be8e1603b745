import { MINUTE_MS, offsetCoordinates, type Coordinates } from '@nearhand/core';

import type { DeviceDescription } from '../accounts/deviceSession';
import { INTERSECTIONS } from '../map/intersections';
import { HOME, JONAS_HOME, SAMPLE_PEOPLE, SCHOOL, STUDIO } from './samplePeople';

export interface SampleDevice extends DeviceDescription {
  email: string;
  /** Null: the device never comes online. One waypoint: it stays there. */
  simulation: { batteryPercent: number; waypoints: Coordinates[]; pauseMs?: number } | null;
}

const { ada, noor, jonas, mika } = SAMPLE_PEOPLE;
const {
  fellCole,
  fellMasonic,
  haightClayton,
  haightStanyan,
  oakClayton,
  oakCole,
  wallerCentral,
  wallerMasonic,
} = INTERSECTIONS;
const HAIGHT_STREET_BEARING_DEG = 81;

export const SAMPLE_DEVICES = {
  adaTablet: {
    email: ada.email,
    kind: 'tablet',
    name: "Ada's tablet",
    simulation: { batteryPercent: 67, waypoints: [haightStanyan] },
  },
  adaLaptop: {
    email: ada.email,
    kind: 'computer',
    name: 'Work laptop',
    capabilities: { platform: 'macos', canPlaySound: true, lock: 'screen', erase: 'appData' },
    simulation: { batteryPercent: 54, waypoints: [STUDIO] },
  },
  adaWatch: {
    email: ada.email,
    kind: 'watch',
    name: "Ada's watch",
    simulation: {
      batteryPercent: 38,
      // Always close enough to Home for Play sound.
      waypoints: [
        offsetCoordinates(HOME, 95, HAIGHT_STREET_BEARING_DEG),
        offsetCoordinates(HOME, 95, HAIGHT_STREET_BEARING_DEG + 180),
      ],
    },
  },
  noorPhone: {
    email: noor.email,
    kind: 'phone',
    name: "Noor's phone",
    simulation: { batteryPercent: 91, waypoints: [SCHOOL, oakCole, HOME], pauseMs: 3 * MINUTE_MS },
  },
  noorTablet: {
    email: noor.email,
    kind: 'tablet',
    name: 'School tablet',
    simulation: { batteryPercent: 12, waypoints: [haightClayton] },
  },
  jonasPhone: {
    email: jonas.email,
    kind: 'phone',
    name: "Jonas's phone",
    simulation: { batteryPercent: 73, waypoints: [oakClayton, JONAS_HOME], pauseMs: MINUTE_MS },
  },
  mikaPhone: { email: mika.email, kind: 'phone', name: "Mika's phone", simulation: null },
  // Passes the backpack and the bike, and reports them to the crowd network.
  strangerPhone: {
    email: 'stranger@example.com',
    kind: 'phone',
    name: "Stranger's phone",
    simulation: {
      batteryPercent: 80,
      waypoints: [wallerCentral, wallerMasonic, fellMasonic, fellCole],
    },
  },
} satisfies Record<string, SampleDevice>;
