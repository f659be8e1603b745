import { MINUTE_MS } from '@nearhand/core';
import { decryptLocation } from '@nearhand/core/crypto';

import {
  addItem,
  buildInvalidReport,
  buildNetworkReport,
  locateItem,
} from '../../../../test/serviceItems';
import {
  buildFix,
  restartPhone,
  runToCompletion,
  signInPhone,
  START_TIME,
} from '../../../../test/servicePhone';
import { loadHistoryPage } from '../../history';

jest.mock('@nearhand/core/crypto', () => {
  const cryptoModule = jest.requireActual('@nearhand/core/crypto');
  return { ...cryptoModule, decryptLocation: jest.fn(cryptoModule.decryptLocation) };
});

const LISTED_REPORT_COUNT = 5;

/** Returns the time `minuteCount` minutes after 12:00. */
function getTime(minuteCount) {
  return new Date(Date.parse(START_TIME) + minuteCount * MINUTE_MS).toISOString();
}

function buildValidReport(item, minuteCount) {
  return buildNetworkReport(item, buildFix({ observedAt: getTime(minuteCount) }));
}

function buildInvalidReports(count) {
  return Array.from({ length: count }, () => buildInvalidReport(getTime(5)));
}

/** `reports` are newest first. */
function postReports({ server }, item, reports) {
  const history = [...reports, ...(server.state.itemHistories[item.id] ?? [])];
  server.state.itemHistories[item.id] = history;
  item.reports = history.slice(0, LISTED_REPORT_COUNT);
}

async function signInWithItem() {
  const phone = await signInPhone();
  return { phone, item: await addItem(phone) };
}

describe('the cost of opening Items', () => {
  it('is one decryption for an item with several new reports', async () => {
    const { phone, item } = await signInWithItem();
    postReports(
      phone,
      item,
      await Promise.all([3.5, 3.2, 2, 1].map((minuteCount) => buildValidReport(item, minuteCount))),
    );

    await locateItem(phone, item);

    expect(decryptLocation).toHaveBeenCalledTimes(1);
  });

  it('is no decryption for an item that did not change, also after a restart', async () => {
    const { phone, item } = await signInWithItem();
    postReports(phone, item, [await buildValidReport(item, 0)]);
    await locateItem(phone, item);
    decryptLocation.mockClear();

    await locateItem(await restartPhone(phone), item);

    expect(decryptLocation).not.toHaveBeenCalled();
  });
});

describe('invalid network reports', () => {
  it('leave the 12:00 location when random bytes follow at 12:05', async () => {
    const { phone, item } = await signInWithItem();
    postReports(phone, item, [buildInvalidReport(getTime(5)), await buildValidReport(item, 0)]);

    expect(await locateItem(phone, item)).toMatchObject({ observedAt: getTime(0) });
  });

  it('are paged past', async () => {
    const { phone, item } = await signInWithItem();
    postReports(phone, item, [...buildInvalidReports(150), await buildValidReport(item, 0)]);

    expect(await locateItem(phone, item)).toMatchObject({ observedAt: getTime(0) });
  });

  it('are paged past again after a failed request', async () => {
    const { phone, item } = await signInWithItem();
    postReports(phone, item, [...buildInvalidReports(10), await buildValidReport(item, 0)]);
    phone.server.failRoute('listItemReports', { status: 503, requestCount: 1 });
    expect(await locateItem(phone, item)).toBeNull();

    expect(await locateItem(phone, item)).toMatchObject({ observedAt: getTime(0) });
  });

  it('cost at most 300 decryptions in a flood', async () => {
    const { phone, item } = await signInWithItem();
    postReports(phone, item, buildInvalidReports(1000));

    await locateItem(phone, item);

    expect(decryptLocation).toHaveBeenCalledTimes(300);
  });

  it('cost one decryption each after a flood', async () => {
    const { phone, item } = await signInWithItem();
    postReports(phone, item, buildInvalidReports(400));
    await locateItem(phone, item);
    decryptLocation.mockClear();

    postReports(phone, item, buildInvalidReports(1));
    await locateItem(phone, item);

    expect(decryptLocation).toHaveBeenCalledTimes(1);
  });
});

describe('the time inside a blob', () => {
  it('never moves the pin back when an old blob is replayed', async () => {
    const { phone, item } = await signInWithItem();
    const replayedReport = { ...(await buildValidReport(item, -60)), observedAt: getTime(5) };
    postReports(phone, item, [replayedReport, await buildValidReport(item, 0)]);

    expect(await locateItem(phone, item)).toMatchObject({ observedAt: getTime(0) });
  });

  it.each([4, 60])(
    'cannot outrank the next report by a lead of %i minutes',
    async (minuteCount) => {
      const { phone, item } = await signInWithItem();
      postReports(phone, item, [
        { ...(await buildValidReport(item, minuteCount)), observedAt: getTime(0) },
      ]);
      await locateItem(phone, item);

      postReports(phone, item, [await buildValidReport(item, 1)]);

      expect(await locateItem(phone, item)).toMatchObject({ observedAt: getTime(1) });
    },
  );
});

it('replaces a location that was saved while the clock was ahead', async () => {
  const { phone, item } = await signInWithItem();
  await phone.account.itemLocator.saveDirectLocation(item, buildFix({ observedAt: getTime(600) }));

  postReports(phone, item, [await buildValidReport(item, 0)]);

  expect(await locateItem(phone, item)).toMatchObject({ observedAt: getTime(0) });
});

it("leaves invalid reports out of an item's history", async () => {
  const { phone, item } = await signInWithItem();
  postReports(phone, item, [...buildInvalidReports(2), await buildValidReport(item, 0)]);

  const page = await runToCompletion(
    loadHistoryPage(phone.account, { type: 'item', id: item.id }, undefined),
  );

  expect(page.locations).toMatchObject([{ observedAt: getTime(0) }]);
});
