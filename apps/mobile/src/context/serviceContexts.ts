import { createContext, useContext, type Context } from 'react';

import type { PlatformAdapters } from '../platform/platformAdapters';
import type { AccountServices } from '../services/accountServices';
import type { AppServices } from '../services/appServices';
import type { ViewerServices } from '../services/serviceContext';

export const PlatformContext = createContext<PlatformAdapters | null>(null);
export const AppServicesContext = createContext<AppServices | null>(null);
export const ViewerServicesContext = createContext<ViewerServices | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component.`);
  }
  return value;
}

export function usePlatform(): PlatformAdapters {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

/** Available in an account session and in a guest session. */
export function useViewer(): ViewerServices {
  return useRequiredContext(ViewerServicesContext, 'ViewerServicesContext');
}

/** Not available in a guest session. */
export function useAccount(): AccountServices {
  return useRequiredContext(AccountServicesContext, 'AccountServicesContext');
}
