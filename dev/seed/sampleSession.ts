import {
  createLogin,
  signInDevice,
  type DeviceDescription,
  type DeviceSession,
  type ServerAccess,
} from '../accounts/deviceSession';
import { SAMPLE_DEVICES, type SampleDevice } from './sampleDevices';
import { SAMPLE_RECOVERY_KEY } from './samplePeople';

type SampleSession = DeviceSession & { device: SampleDevice };
export type SampleSessions = Record<keyof typeof SAMPLE_DEVICES, SampleSession>;

export async function signInSampleDevice(
  server: ServerAccess,
  device: DeviceDescription & { email: string },
): Promise<DeviceSession> {
  return signInDevice(await createLogin(server, device.email, SAMPLE_RECOVERY_KEY), device);
}

export async function signInSampleDevices(server: ServerAccess): Promise<SampleSessions> {
  async function createSession(device: SampleDevice): Promise<SampleSession> {
    return { ...(await signInSampleDevice(server, device)), device };
  }

  return {
    adaWatch: await createSession(SAMPLE_DEVICES.adaWatch),
    adaTablet: await createSession(SAMPLE_DEVICES.adaTablet),
    adaLaptop: await createSession(SAMPLE_DEVICES.adaLaptop),
    noorPhone: await createSession(SAMPLE_DEVICES.noorPhone),
    noorTablet: await createSession(SAMPLE_DEVICES.noorTablet),
    jonasPhone: await createSession(SAMPLE_DEVICES.jonasPhone),
    mikaPhone: await createSession(SAMPLE_DEVICES.mikaPhone),
    strangerPhone: await createSession(SAMPLE_DEVICES.strangerPhone),
  };
}
