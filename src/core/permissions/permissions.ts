export const PERMISSION_KINDS = [
  'location',
  'motion',
  'notifications',
  'camera',
  'photoLibrary',
  'music',
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

export type PermissionStatus =
  | 'undetermined'
  | 'granted'
  | 'denied'
  /** Location only: granted, but too coarse to detect an arrival. */
  | 'approximate'
  /** Location only: location services are off for the whole device. */
  | 'servicesDisabled'
  /** Motion only: the device has no step sensor. */
  | 'unavailable';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt where the platform still allows one. */
  request(kind: PermissionKind): Promise<PermissionStatus>;
  /** Opens the system settings page that changes `kind`. */
  openSettings(kind: PermissionKind): Promise<void>;
}
