import { createContext, useContext, useSyncExternalStore, type Context } from 'react';

import type { Account } from '../lib/account';
import type { Services } from '../lib/createServices';
import type { NativeViews } from '../native/views';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const NativeViewsContext = createContext<NativeViews | undefined>(undefined);
export const AccountContext = createContext<Account | undefined>(undefined);

function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export const useServices = () => useRequiredContext(ServicesContext, 'ServicesContext');
export const useNativeViews = () => useRequiredContext(NativeViewsContext, 'NativeViewsContext');
/** Only for screens that need a signed-in resident. */
export const useAccount = () => useRequiredContext(AccountContext, 'AccountContext');

export function useDeviceFlag(
  name: 'isOnline' | 'isForeground' | 'isLowPower' | 'isLargeText',
): boolean {
  const flag = useServices().device[name];
  return useSyncExternalStore(flag.subscribe, flag.get);
}
