export type PermissionName = 'camera' | 'location' | 'notifications';

export interface Permissions {
  /** Never prompts. */
  checkPermission(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it; resolves with whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
