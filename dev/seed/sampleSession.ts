import {
  createLogin,
  signInDevice,
  type DeviceDescription,
  type DeviceSession,
  type ServerAccess,
} from '../accounts/deviceSession';
import { SAMPLE_RECOVERY_KEY } from './samplePeople';

export async function signInSampleDevice(
  server: ServerAccess,
  device: DeviceDescription & { email: string },
): Promise<DeviceSession> {
  return signInDevice(await createLogin(server, device.email, SAMPLE_RECOVERY_KEY), device);
}
