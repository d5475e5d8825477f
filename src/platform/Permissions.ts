export type PermissionName = 'camera' | 'microphone';

export interface Permissions {
  isGranted(name: PermissionName): boolean;
  /** Shows the system prompt if the system still allows one. Resolves with `isGranted`. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
