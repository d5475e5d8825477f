import type { Cipher } from './Cipher';
import type { SecureRandom } from './SecureRandom';
import type { Sockets } from './Sockets';
import type { Wifi } from './Wifi';

export interface TransferServices {
  sockets: Sockets;
  wifi: Wifi;
  cipher: Cipher;
  secureRandom: SecureRandom;
}
