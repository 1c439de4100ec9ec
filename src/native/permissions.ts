export type SystemPermission =
  'motion' | 'location' | 'backgroundLocation' | 'notifications' | 'camera';

export type PermissionStatus =
  | 'granted'
  | 'denied'
  /** Not asked yet. Android also reports this for a permission that was denied. */
  | 'undetermined'
  /** The phone lacks the feature. */
  | 'unavailable'
  /** HealthKit was asked; it never tells whether reading was allowed. */
  | 'undisclosed'
  /** Health Connect must be installed or updated first. */
  | 'needsInstall';

export interface Permissions {
  check(permission: SystemPermission): Promise<PermissionStatus>;
  request(permission: SystemPermission): Promise<void>;
  /** False when the resident allowed only approximate location. */
  isLocationPrecise(): Promise<boolean>;
  openSettings(): Promise<void>;
}
