import type { ApiClient, Transport } from '@nearhand/client';

import type { ServiceAdapters } from '../platform/platformAdapters';
import type { ResourceCache } from './cache/resourceCache';
import type { ConnectionMonitor } from './connectionMonitor';
import type { DeviceState } from './device/deviceState';
import type { PositionTracker } from './location/positionTracker';
import type { Outbox } from './outbox/outbox';
import type { PermissionService } from './permissionService';
import type { Preferences } from './preferences';
import type { PersistentStore } from './storage/persistentStore';
import type { SessionStorage } from './storage/sessionStorage';
import type { TaskScope } from './taskScope';

/** Dependencies that exist for the whole process. */
export interface AppContext {
  adapters: ServiceAdapters;
  transport: Transport;
  connection: ConnectionMonitor;
  permissions: PermissionService;
}

/** What a guest session and an account session have in common. */
export interface ViewerServices {
  userId: string;
  /** Null in a guest session. */
  deviceId: string | null;
  api: ApiClient;
  cache: ResourceCache;
  outbox: Outbox;
  position: Pick<PositionTracker, 'store'>;
}

/** Dependencies that exist from sign-in to sign-out. */
export interface AccountContext extends AppContext, ViewerServices {
  deviceId: string;
  email: string;
  position: PositionTracker;
  scope: TaskScope;
  storage: SessionStorage;
  deviceState: PersistentStore<DeviceState>;
  preferences: PersistentStore<Preferences>;
}
