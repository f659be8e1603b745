import * as Notifications from 'expo-notifications';

import { createNotificationsAdapter } from '../notifications';
import { mockAndroid } from './platformMocks';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1, PRIVATE: 2 },
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(Notifications);
const LINK = { type: 'device', id: 'device-1' } as const;
const NOTIFICATION = {
  id: 'lost',
  channel: 'lostMode',
  title: 'This device is lost',
  body: 'Please call',
  link: LINK,
} as const;

function createResponse(data: unknown) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

it('shows nothing without the permission', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await createNotificationsAdapter().showNotification(NOTIFICATION);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  ['lostMode', true],
  ['alerts', false],
] as const)('shows a notification of the channel %s with sticky %s', async (channel, sticky) => {
  await createNotificationsAdapter().showNotification({ ...NOTIFICATION, channel });

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'lost',
    content: { body: 'Please call', data: LINK, sticky },
  });
});

it('requests a public Android channel for lost mode', async () => {
  mockAndroid();

  await createNotificationsAdapter().showNotification(NOTIFICATION);

  expect(library.setNotificationChannelAsync.mock.lastCall).toMatchObject([
    'lostMode-v1',
    { lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC },
  ]);
});

it('reports the tap that launched the app once', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse(LINK));
  const adapter = createNotificationsAdapter();
  const onTap = jest.fn();

  adapter.watchNotificationTaps(onTap);
  adapter.watchNotificationTaps(onTap);

  expect(onTap.mock.calls).toEqual([[LINK]]);
});

it('reports only taps that carry a link', () => {
  const onTap = jest.fn();
  createNotificationsAdapter().watchNotificationTaps(onTap);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0];

  emitResponse(createResponse({}));
  emitResponse(createResponse(LINK));

  expect(onTap.mock.calls).toEqual([[LINK]]);
});
