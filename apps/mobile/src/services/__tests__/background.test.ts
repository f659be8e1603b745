import { HOUR_MS, MINUTE_MS, offsetCoordinates, ONLINE_WINDOW_MS, SECOND_MS } from '@nearhand/core';

import { DEFAULT_POSITION } from '../../../../../dev/fakes/fakePhoneState';
import { buildNotification } from '../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  buildFix,
  createPhone,
  listNotificationTitles,
  listUploadedReports,
  LOST_MODE,
  queueCommand,
  restartPhone,
  signInPhone,
} from '../../../test/servicePhone';

const ANDROID_FIX_INTERVAL_MS = 25 * SECOND_MS;

function signInInBackground(state = {}) {
  return signInPhone({ fixIntervalMs: null, state: { isInForeground: false, ...state } });
}

/** Moves the clock without running a timer, since Android pauses them in the background. */
async function deliverBackgroundFixes({ controls }, durationMs, createFix = buildFix) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += ANDROID_FIX_INTERVAL_MS) {
    jest.setSystemTime(Date.now() + ANDROID_FIX_INTERVAL_MS);
    await controls.emitFix(createFix());
  }
}

describe('a stationary phone with its socket connected', () => {
  it('makes at most 2 requests a minute', async () => {
    const { server } = await signInPhone({
      fixIntervalMs: ANDROID_FIX_INTERVAL_MS,
      state: { isInForeground: false },
    });
    server.requests.length = 0;

    await advanceTime(30 * MINUTE_MS);

    expect(server.requests.length).toBeLessThanOrEqual(2 * 30);
  });

  it('makes at most 2 requests a minute while coarse fixes drift', async () => {
    const phone = await signInInBackground();
    phone.server.requests.length = 0;
    let bearingDeg = 0;

    await deliverBackgroundFixes(phone, 30 * MINUTE_MS, () => {
      bearingDeg += 137;
      return buildFix({ ...offsetCoordinates(DEFAULT_POSITION, 30, bearingDeg), accuracyM: 65 });
    });

    expect(phone.server.requests.length).toBeLessThanOrEqual(2 * 30);
  });

  it('stays online by its polls while timers are paused', async () => {
    const phone = await signInInBackground();
    const { fetchCommands } = phone.server.handlers;
    const pollTimesMs = [Date.now()];
    phone.server.handlers.fetchCommands = (...args) => {
      pollTimesMs.push(Date.now());
      return fetchCommands(...args);
    };

    await deliverBackgroundFixes(phone, 30 * MINUTE_MS);

    const gapsMs = pollTimesMs.map(
      (timeMs, index) => (pollTimesMs[index + 1] ?? Date.now()) - timeMs,
    );
    expect(Math.max(...gapsMs)).toBeLessThan(ONLINE_WINDOW_MS);
  });
});

it('receives a command at the next fix while the socket is down', async () => {
  const phone = await signInInBackground({ network: 'socketOutage' });
  const command = await queueCommand(phone.server);

  await deliverBackgroundFixes(phone, ANDROID_FIX_INTERVAL_MS);

  expect(command.state).toBe('done');
});

it('reports a geofence crossing whatever the report policy says', async () => {
  const { controls, server, services } = await signInInBackground();
  await controls.emitFix(buildFix());
  jest.setSystemTime(Date.now() + SECOND_MS);

  await services.backgroundTaskHandlers.onGeofenceCrossing();

  expect(listUploadedReports(server)).toHaveLength(2);
});

describe('a headless launch', () => {
  async function createHeadlessPhone() {
    const options = (await signInInBackground({ network: 'socketOutage' })).killProcess();
    jest.setSystemTime(Date.now() + HOUR_MS);
    return createPhone(options);
  }

  function runLocationTask({ services }) {
    return services.backgroundTaskHandlers.onLocationUpdate([buildFix()]);
  }

  it('reports before its task ends', async () => {
    const phone = await createHeadlessPhone();

    await runLocationTask(phone);

    expect(listUploadedReports(phone.server)).toMatchObject([buildFix()]);
  });

  it('acknowledges a command before its task ends', async () => {
    const phone = await createHeadlessPhone();
    const command = await queueCommand(phone.server, { type: 'lost', lostMode: LOST_MODE });

    await runLocationTask(phone);

    expect(command.state).toBe('done');
  });

  it('raises a notification that it missed', async () => {
    const phone = await createHeadlessPhone();
    phone.server.state.notifications = [buildNotification()];

    await runLocationTask(phone);

    expect(listNotificationTitles(phone)).toEqual(['Noor arrived']);
  });

  it('keeps a fix that it could not upload', async () => {
    const phone = await createHeadlessPhone();
    phone.controls.setState({ network: 'airplaneMode' });
    await runLocationTask(phone);

    const { account } = await restartPhone(phone);

    expect(account.outbox.store.getState().reports).toMatchObject([buildFix()]);
  });

  it("ends its task within Android's 15 s when the server hangs", async () => {
    const phone = await createHeadlessPhone();
    phone.server.suspendRoute('fetchCommands');
    const onTaskEnd = jest.fn();

    void runLocationTask(phone).then(onTaskEnd);
    await advanceTime(14 * SECOND_MS);

    expect(onTaskEnd).toHaveBeenCalled();
  });
});

describe('a notification', () => {
  it('is raised once when the socket and the poll both announce it', async () => {
    const { adapters, server } = await signInPhone();
    const showNotification = jest.spyOn(adapters.notifications, 'showNotification');
    await advanceTime(SECOND_MS);
    server.state.notifications = [buildNotification()];

    server.emitEvent({ type: 'notificationCreated', notification: server.state.notifications[0] });
    await advanceTime(2 * MINUTE_MS);

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('from before the sign-in is not raised', async () => {
    const phone = await signInPhone({
      server: createMemoryServer({ notifications: [buildNotification()] }),
    });

    await advanceTime(2 * MINUTE_MS);

    expect(listNotificationTitles(phone)).toEqual([]);
  });
});
