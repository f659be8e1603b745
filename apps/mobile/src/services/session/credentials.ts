import type { DeviceRegistration } from '@nearhand/core';
import * as z from 'zod';

import { generateId } from '../../lib/generateId';
import { truncateName } from '../../lib/names';
import type { ServiceAdapters } from '../../platform/platformAdapters';
import { getStorageKey } from '../storage/storageKeys';

// Not part of the session's storage: it outlives sign-out, so a new sign-in adds no second device.
const INSTALLATION_ID_KEY = getStorageKey('installationId');
const CREDENTIALS_KEY = getStorageKey('credentials');

const credentialsSchema = z.object({
  token: z.string(),
  userId: z.string(),
  deviceId: z.string(),
  email: z.string(),
});
export type Credentials = z.output<typeof credentialsSchema>;

export async function readCredentials({
  secureStorage,
}: ServiceAdapters): Promise<Credentials | null> {
  const json = await secureStorage.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export function writeCredentials(
  { secureStorage }: ServiceAdapters,
  credentials: Credentials,
): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

async function getInstallationId({ secureStorage }: ServiceAdapters): Promise<string> {
  const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }

  const installationId = generateId();
  await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export async function getDeviceRegistration(
  adapters: ServiceAdapters,
): Promise<DeviceRegistration> {
  const { kind, name } = adapters.deviceInfo;
  return {
    installationId: await getInstallationId(adapters),
    kind,
    name: truncateName(name) || `My ${kind}`,
    capabilities: await adapters.deviceControl.getCapabilities(),
  };
}
