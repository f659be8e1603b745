import { addRssiSample, getProximityLevel, getSignalTrend } from '../signalFilter';

const SAMPLE_INTERVAL_MS = 500;

function listEstimates(samplesDbm) {
  let estimate = null;
  return samplesDbm.map((rssiDbm, index) => {
    estimate = addRssiSample(estimate, rssiDbm, index * SAMPLE_INTERVAL_MS);
    return estimate;
  });
}

/** Returns the estimate 3 s after a steady signal changes. */
function getEstimateAfterStep(fromDbm, toDbm) {
  return listEstimates([...Array(40).fill(fromDbm), ...Array(6).fill(toDbm)]).at(-1);
}

it.each([
  [-90, 0],
  [-76, 1],
  [-68, 2],
  [-50, 3],
])('starts at %i dBm with level %i', (rssiDbm, expectedLevel) => {
  expect(listEstimates([rssiDbm])[0].proximityLevel).toBe(expectedLevel);
});

it('keeps its level while noise crosses a threshold', () => {
  const noiseDbm = Array.from({ length: 100 }, (_value, index) => (index % 2 === 0 ? -79 : -65));

  const levels = listEstimates(noiseDbm).map(({ proximityLevel }) => proximityLevel);

  expect(new Set(levels).size).toBe(1);
});

it.each([-85, -80, -75, -70, -65])(
  'raises the level within 3 s of a 15 dB step from %i dBm',
  (fromDbm) => {
    expect(getEstimateAfterStep(fromDbm, fromDbm + 15).proximityLevel).toBeGreaterThan(
      getProximityLevel(fromDbm),
    );
  },
);

it.each([
  [-60, 'stronger'],
  [-74, 'steady'],
  [-90, 'weaker'],
])('reads a step from -75 to %i dBm as %s', (toDbm, expectedTrend) => {
  expect(getSignalTrend(getEstimateAfterStep(-75, toDbm))).toBe(expectedTrend);
});
