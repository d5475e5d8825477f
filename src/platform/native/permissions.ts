import { Linking } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { Permissions } from '../Permissions';

export const nativePermissions: Permissions = {
  isGranted(name) {
    const status =
      name === 'camera'
        ? Camera.getCameraPermissionStatus()
        : Camera.getMicrophonePermissionStatus();
    return status === 'granted';
  },

  async request(name) {
    const status = await (name === 'camera'
      ? Camera.requestCameraPermission()
      : Camera.requestMicrophonePermission());
    return status === 'granted';
  },

  openSettings: () => Linking.openSettings(),
};
