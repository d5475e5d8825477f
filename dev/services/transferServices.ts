import type { TransferServices } from '../../src/platform/TransferServices';
import type { PreviewOptions } from '../previewOptions';
import { BroadcastSockets } from './BroadcastSockets';
import type { BrowserFileStore } from './BrowserFileStore';
import { webCipher } from './webCipher';

/** With `?wifi=slow`, which keeps a transfer on screen for long enough to see and cancel it. */
const SLOW_PACKET_DELAY_MS = 1500;

function generateBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

export function createPreviewTransferServices(
  _fileStore: BrowserFileStore,
  options: PreviewOptions,
): TransferServices {
  // The address only names a BroadcastChannel, and differs between tabs.
  const ipAddress = `192.168.${generateBytes(2).join('.')}`;
  const isWifiSlow = options.parameters.get('wifi') === 'slow';
  return {
    sockets: new BroadcastSockets(isWifiSlow ? SLOW_PACKET_DELAY_MS : 0),
    wifi: { getIpAddress: async () => (options.isWifiOff ? null : ipAddress) },
    cipher: webCipher,
    secureRandom: { generateBytes },
  };
}
