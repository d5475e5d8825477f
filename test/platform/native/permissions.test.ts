import { Camera } from 'react-native-vision-camera';
import { nativePermissions } from '../../../src/platform/native/permissions';

jest.mock('react-native-vision-camera', () => ({
  Camera: {
    getCameraPermissionStatus: () => 'granted',
    getMicrophonePermissionStatus: () => 'not-determined',
    requestCameraPermission: jest.fn(),
    requestMicrophonePermission: async () => 'granted',
  },
}));

test('a granted permission is not requested from the system again', async () => {
  await nativePermissions.request('camera');

  expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
});

test("a missing permission resolves with the system prompt's result", async () => {
  expect(await nativePermissions.request('microphone')).toBe(true);
});
