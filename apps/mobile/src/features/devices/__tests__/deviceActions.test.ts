import {
  buildDevice,
  CURRENT_DEVICE_ID,
  CURRENT_USER_ID,
} from '../../../../../../dev/memoryServer/builders';
import { getDeviceActions } from '../deviceActions';

const OWNER = { userId: CURRENT_USER_ID, deviceId: CURRENT_DEVICE_ID };
const EARBUDS_CAPABILITIES = {
  platform: 'other',
  canPlaySound: false,
  lock: 'none',
  erase: 'none',
};

it.each([
  ['the owner', OWNER, {}, ['lostMode', 'history', 'rename', 'erase', 'remove']],
  ['a family member', { ...OWNER, userId: 'relative' }, {}, ['lostMode']],
  [
    'a family member while the device is offline',
    { ...OWNER, userId: 'relative' },
    { lastSeenAt: null },
    ['lostMode', 'foundAlert'],
  ],
  ['a guest', { ...OWNER, deviceId: null }, {}, ['lostMode', 'erase']],
  ['the owner on the device itself', OWNER, { id: CURRENT_DEVICE_ID }, ['history', 'rename']],
  [
    'the owner of earbuds',
    OWNER,
    { capabilities: EARBUDS_CAPABILITIES },
    ['history', 'rename', 'remove'],
  ],
])('offers %s only the applicable actions', (_description, viewer, overrides, expectedActions) => {
  const actions = getDeviceActions(buildDevice(overrides), viewer, Date.now());

  expect(Object.keys(actions).filter((action) => actions[action])).toEqual(expectedActions);
});
