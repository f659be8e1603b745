import type { Signal } from '../../hooks/finder/useSignal';
import { formatDistance } from '../../lib/format';
import { getSignalTrend, MAX_PROXIMITY_LEVEL, type SignalEstimate } from '../../lib/signalFilter';
import type { HapticStrength } from '../../platform/device';
import { describeDirection } from './direction';

const ARRIVAL_DISTANCE_M = 0.5;
const RING_RANGE_M = 12;

const PROXIMITY_TITLES = ['Far', 'In range', 'Near', 'Very near'];
const SIGNAL_STRENGTHS = ['weak', 'fair', 'good', 'strong'];
const TREND_DESCRIPTIONS = {
  stronger: 'The signal is getting stronger.',
  weaker: 'The signal is getting weaker.',
  steady: 'The signal is steady.',
};

/** What a finder screen shows. `proximity` runs from 0 (far) to 1 (here). */
export type FinderState = { description: string } & (
  | { type: 'noSignal'; title: string }
  | { type: 'signal'; title: string; level: number; proximity: number }
  | { type: 'direction'; azimuthDeg: number; distanceM: number; proximity: number }
  | { type: 'arrived'; title: string }
);

export function describeProximity(level: number): string {
  return PROXIMITY_TITLES[level] ?? '';
}

function getSignalState(estimate: SignalEstimate): FinderState & { type: 'signal' } {
  const level = estimate.proximityLevel;

  return {
    type: 'signal',
    level,
    proximity: level / MAX_PROXIMITY_LEVEL,
    title: describeProximity(level),
    description: `Move around. ${TREND_DESCRIPTIONS[getSignalTrend(estimate)]}`,
  };
}

export function getFinderState({ estimate, measurement, wasEverReceived }: Signal): FinderState {
  if (estimate === null) {
    return wasEverReceived
      ? {
          type: 'noSignal',
          title: 'Signal lost',
          description: 'Go back to where you last had a signal.',
        }
      : {
          type: 'noSignal',
          title: 'Searching',
          description: 'Walk around to pick up a signal.',
        };
  }
  if (measurement === null) {
    return getSignalState(estimate);
  }

  const { azimuthDeg, distanceM } = measurement;
  if (distanceM <= ARRIVAL_DISTANCE_M) {
    return { type: 'arrived', title: 'Here', description: "Within arm's reach." };
  }
  if (azimuthDeg === null) {
    const description = `${formatDistance(distanceM)} away. The signal is ${SIGNAL_STRENGTHS[estimate.proximityLevel]}.`;
    return { ...getSignalState(estimate), title: 'Move around', description };
  }

  const proximity = Math.max(0, 1 - distanceM / RING_RANGE_M);
  return {
    type: 'direction',
    azimuthDeg,
    distanceM,
    proximity,
    description: describeDirection(azimuthDeg),
  };
}

export function getHapticStrength(state: FinderState): HapticStrength | null {
  if (state.type === 'noSignal') {
    return null;
  }
  if (state.type === 'arrived' || state.proximity >= 0.85) {
    return 'heavy';
  }
  return state.proximity >= 0.55 ? 'medium' : 'light';
}

export function getAnnouncement(state: FinderState): string {
  const headline =
    state.type === 'direction' ? `${Math.max(1, Math.round(state.distanceM))} m` : state.title;
  return `${headline}. ${state.description}`;
}
