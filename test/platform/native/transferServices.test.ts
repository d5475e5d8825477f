import { NativeModules } from 'react-native';
import { createNativeTransferServices } from '../../../src/platform/native/transferServices';

jest.mock('../../../src/platform/native/cipher', () => ({}));
jest.mock('../../../src/platform/native/sockets', () => ({}));

const fetchMock = jest.fn(() => new Promise(() => {}));

// NetInfo's own JavaScript runs, over a native module that reports Wi-Fi.
beforeAll(() => {
  Object.assign(globalThis, { fetch: fetchMock });
  NativeModules.RNCNetInfo.configure = jest.fn();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
    details: { ipAddress: '192.168.1.23' },
  });
});

test('reads the IP address of the Wi-Fi interface', async () => {
  const { wifi } = createNativeTransferServices();

  expect(await wifi.getIpAddress()).toBe('192.168.1.23');
});

test('reading the IP address sends no reachability request', async () => {
  const { wifi } = createNativeTransferServices();

  await wifi.getIpAddress();

  expect(fetchMock).not.toHaveBeenCalled();
});
