import type { TransferServices } from '../TransferServices';

export function createNativeTransferServices(): TransferServices {
  return {};
}
