import { randomBytes } from 'node:crypto';
import type { TransferServices } from '../../src/platform/TransferServices';
import type { Wifi } from '../../src/platform/Wifi';
import { FakeNetwork } from './FakeNetwork';
import { LOOPBACK_ADDRESS } from './loopbackSockets';
import { nodeCipher } from './nodeCipher';

class FakeWifi implements Wifi {
  ipAddress: string | null = LOOPBACK_ADDRESS;

  async getIpAddress(): Promise<string | null> {
    return this.ipAddress;
  }
}

interface FakeTransferServices extends TransferServices {
  sockets: FakeNetwork;
  wifi: FakeWifi;
}

export function createFakeTransferServices(): FakeTransferServices {
  return {
    sockets: new FakeNetwork(),
    wifi: new FakeWifi(),
    cipher: nodeCipher,
    secureRandom: { generateBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) },
  };
}
