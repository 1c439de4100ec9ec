import { useStore } from 'zustand';

import type { PermissionName } from '../lib/permissions';
import type { PermissionStatus } from '../native/permissions';
import { useServices } from './services';

/** Undefined until the first check has finished. */
export function usePermissionStatus(name: PermissionName): PermissionStatus | undefined {
  return useStore(useServices().permissions.store, statuses => statuses[name]);
}
