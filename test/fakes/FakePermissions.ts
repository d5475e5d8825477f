import type { PermissionName, Permissions } from '../../src/platform/Permissions';

export class FakePermissions implements Permissions {
  readonly deniedNames = new Set<PermissionName>();
  openSettingsCallCount = 0;

  isGranted(name: PermissionName): boolean {
    return !this.deniedNames.has(name);
  }

  async request(name: PermissionName): Promise<boolean> {
    return this.isGranted(name);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCallCount += 1;
  }
}
