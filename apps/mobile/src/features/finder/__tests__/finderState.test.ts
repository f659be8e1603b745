import { addRssiSample } from '../../../lib/signalFilter';
import { getFinderState, getHapticStrength } from '../finderState';

function buildSignal(measurement, rssiDbm = -70) {
  return { estimate: addRssiSample(null, rssiDbm, 0), measurement, wasEverReceived: true };
}

it.each([
  ['Searching', { estimate: null, measurement: null, wasEverReceived: false }],
  ['Signal lost', { estimate: null, measurement: null, wasEverReceived: true }],
  ['Move around', buildSignal({ distanceM: 4, azimuthDeg: null })],
  ['Here', buildSignal({ distanceM: 0.3, azimuthDeg: 10 })],
  ['Far', buildSignal(null, -95)],
  ['Very near', buildSignal(null, -50)],
])('shows "%s" for its signal', (expectedTitle, signal) => {
  expect(getFinderState(signal).title).toBe(expectedTitle);
});

it.each([
  [0, 'Straight ahead'],
  [40, 'Ahead, to your right'],
  [-90, 'To your left'],
  [170, 'Behind you'],
])('describes an azimuth of %i degrees as "%s"', (azimuthDeg, expected) => {
  expect(getFinderState(buildSignal({ distanceM: 4, azimuthDeg })).description).toBe(expected);
});

it('makes haptics stronger as the distance shrinks', () => {
  const states = [10, 4, 1].map((distanceM) =>
    getFinderState(buildSignal({ distanceM, azimuthDeg: 0 })),
  );

  expect(states.map(getHapticStrength)).toEqual(['light', 'medium', 'heavy']);
});
