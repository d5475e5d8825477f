import NetInfo, { type NetInfoWifiState } from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import type { TransferServices } from '../TransferServices';
import { nativeCipher } from './cipher';
import { nativeSockets } from './sockets';

export function createNativeTransferServices(): TransferServices {
  // NetInfo otherwise polls an internet address from its first use on.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    sockets: nativeSockets,
    cipher: nativeCipher,
    secureRandom: { generateBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) },
    wifi: {
      async getIpAddress() {
        // `isConnected` describes the default route, which is mobile data on Wi-Fi without internet.
        const { details } = (await NetInfo.fetch('wifi')) as Partial<NetInfoWifiState>;
        return details?.ipAddress ?? null;
      },
    },
  };
}
