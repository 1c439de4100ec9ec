import { createStore } from 'zustand/vanilla';

import type { Device } from '../native/device';
import type { PermissionStatus, SystemPermission } from '../native/permissions';
import { createStoredValue } from '../stores/storedValue';
import { coalesceRuns } from './coalesce';

export type PermissionName = 'health' | SystemPermission;
export type PermissionService = ReturnType<typeof createPermissionService>;

const permissionNames: PermissionName[] = [
  'health',
  'motion',
  'location',
  'backgroundLocation',
  'notifications',
  'camera',
];

export function isAllowed(status: PermissionStatus | undefined): boolean {
  return status === 'granted' || status === 'undisclosed';
}

/** The status of every permission. A status is undefined until its first check. */
export function createPermissionService({ permissions, healthStore, storage }: Device) {
  const store = createStore<Partial<Record<PermissionName, PermissionStatus>>>(() => ({}));
  // Android cannot tell "denied" from "not asked", so the app remembers what it asked.
  const asked = createStoredValue<Partial<Record<PermissionName, true>>>(
    storage,
    'asked-permissions',
    {},
  );

  async function refreshOne(name: PermissionName) {
    const status = await (name === 'health' ? healthStore.checkAccess() : permissions.check(name));
    store.setState({
      [name]: status === 'undetermined' && asked.getState()[name] ? 'denied' : status,
    });
  }

  // A failed check keeps that permission's previous status.
  const refresh = coalesceRuns(async () => {
    await Promise.allSettled(permissionNames.map(refreshOne));
  });

  return {
    store,
    load: asked.load,
    refresh,
    /** Shows the system prompt and returns the resulting status. */
    async request(name: PermissionName): Promise<PermissionStatus | undefined> {
      await (name === 'health' ? healthStore.requestAccess() : permissions.request(name));
      await asked.update({ [name]: true });
      await refresh();
      return store.getState()[name];
    },
    openSettings: (name: PermissionName) =>
      (name === 'health' ? healthStore : permissions).openSettings(),
  };
}
