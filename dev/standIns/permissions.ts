import type { PermissionName } from '../../src/lib/permissions';
import type { Phone } from './phone';

export function createFakePermissions(phone: Phone) {
  return {
    check: async (name: PermissionName) => phone.getState().permissions[name] ?? 'undetermined',
    request: async (name: PermissionName) =>
      phone.setState(({ permissions, promptAnswer }) => ({
        permissions: { ...permissions, [name]: promptAnswer },
      })),
    isLocationPrecise: async () => phone.getState().isLocationPrecise,
    openSettings: async () =>
      phone.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 })),
  };
}
