import { Linking } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { PermissionName, Permissions } from '../Permissions';

function isGranted(name: PermissionName): boolean {
  const status =
    name === 'camera' ? Camera.getCameraPermissionStatus() : Camera.getMicrophonePermissionStatus();
  return status === 'granted';
}

export const nativePermissions: Permissions = {
  isGranted,

  async request(name) {
    // Android denies a request without a prompt while another is pending, even one for a permission
    // that is already granted. A camera request would then block the first microphone prompt.
    if (isGranted(name)) {
      return true;
    }
    const status = await (name === 'camera'
      ? Camera.requestCameraPermission()
      : Camera.requestMicrophonePermission());
    return status === 'granted';
  },

  openSettings: () => Linking.openSettings(),
};
