import Constants from 'expo-constants';

import { readBuildConfig } from '../buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setApiUrl(apiUrl: string | undefined) {
  Constants.expoConfig = {
    name: 'Nearhand',
    slug: 'nearhand',
    version: '1.2.3',
    extra: { apiUrl },
  };
}

it.each([
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://find.example.com/', 'https://find.example.com'],
])('reads the address %s as %s', (apiUrl, expected) => {
  setApiUrl(apiUrl);

  expect(readBuildConfig()).toEqual({ apiUrl: expected, appVersion: '1.2.3' });
});

it.each([undefined, 'find.example.com', 'localhost:3000'])(
  'names the variable when the address is %s',
  (apiUrl) => {
    setApiUrl(apiUrl);

    expect(readBuildConfig).toThrow('EXPO_PUBLIC_API_URL');
  },
);
