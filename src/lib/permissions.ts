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
  // Android cannot tell "denied" from "not asked", so the app remembers each prompt that left
  // a permission undetermined. A one-time grant that has expired can be requested again.
  const refused = createStoredValue<Partial<Record<PermissionName, boolean>>>(
    storage,
    'refused-permissions',
    {},
  );

  function checkStatus(name: PermissionName): Promise<PermissionStatus> {
    return name === 'health' ? healthStore.checkAccess() : permissions.check(name);
  }

  async function refreshOne(name: PermissionName) {
    const status = await checkStatus(name);
    store.setState({
      [name]: status === 'undetermined' && refused.getState()[name] ? 'denied' : status,
    });
  }

  // A failed check keeps that permission's previous status.
  const refresh = coalesceRuns(async () => {
    await Promise.allSettled(permissionNames.map(refreshOne));
  });

  return {
    store,
    load: refused.load,
    refresh,
    /** Shows the system prompt and returns the resulting status. */
    async request(name: PermissionName): Promise<PermissionStatus | undefined> {
      await (name === 'health' ? healthStore.requestAccess() : permissions.request(name));
      await refused.update({ [name]: (await checkStatus(name)) === 'undetermined' });
      await refresh();
      return store.getState()[name];
    },
    openSettings: (name: PermissionName) =>
      (name === 'health' ? healthStore : permissions).openSettings(),
  };
}
