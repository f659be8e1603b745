import { expect, it } from 'vitest';

import {
  addDevice,
  createItem,
  createUser,
  getBody,
  postDirectReport,
  postReport,
  setUpTestServer,
  shareLocation,
  type TestUser,
} from '../../../../test';

const ENTRY_COUNT = 20;
const FIX = { lat: 37.76641234567891, lng: -122.44813345678912, label: 'Near Home' };

const server = setUpTestServer();

const ENTRY_FACTORIES = {
  devices: async (user: TestUser) => postReport(await addDevice(user), FIX),
  items: async (user: TestUser) => postDirectReport(user, await createItem(user)),
  people: async (user: TestUser) => {
    const friend = await createUser(server);
    await shareLocation(friend, user);
    await shareLocation(user, friend);
    await postReport(friend, FIX);
  },
};

it.each(Object.entries(ENTRY_FACTORIES))(
  "a watch list of 20 %s is under half the size of the phone's",
  async (listName, addEntry) => {
    const user = await createUser(server);
    for (let index = 0; index < ENTRY_COUNT; index++) {
      await addEntry(user);
    }

    const phoneList = await getBody(user.get(`/${listName}`));
    const watchList = await getBody(user.get(`/watch/${listName}`));

    expect(watchList[listName]).toHaveLength(phoneList[listName].length);
    expect(JSON.stringify(watchList).length).toBeLessThan(JSON.stringify(phoneList).length / 2);
  },
);
