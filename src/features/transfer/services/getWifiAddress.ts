import { isLocalAddress } from '../../../domain/pairCode';
import type { Wifi } from '../../../platform/Wifi';
import { TransferError } from './TransferError';

export async function getWifiAddress(wifi: Wifi): Promise<string> {
  const ipAddress = await wifi.getIpAddress();
  if (ipAddress === null || !isLocalAddress(ipAddress)) {
    throw new TransferError('noWifi', `ipAddress ${ipAddress} is not a local IPv4 address`);
  }
  return ipAddress;
}
