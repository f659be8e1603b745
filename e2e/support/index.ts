export { expect } from '@playwright/test';

export * from '../../dev/accounts/deviceActions';
export { signInDevice, type DeviceSession } from '../../dev/accounts/deviceSession';
export * from '../../dev/accounts/itemActions';
export * from '../../dev/accounts/peopleActions';
export {
  createFakeAccessory,
  createFakeEarbuds,
  createFakeTag,
} from '../../dev/fakes/fakePeripherals';
export { INTERSECTIONS } from '../../dev/map/intersections';
export { HOME, SCHOOL, STUDIO } from '../../dev/seed/samplePeople';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export type { Phone } from './phone';
export { failRoute, suspendRoute } from './routeInterception';
