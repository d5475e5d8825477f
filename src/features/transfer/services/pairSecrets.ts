import type { PairCode } from '../../../domain/pairCode';
import { type Cipher, type CipherKey, KEY_BYTES } from '../../../platform/Cipher';
import type { SecureRandom } from '../../../platform/SecureRandom';

const CODE_DIGIT_COUNT = 6;

export function generatePairSecrets(
  secureRandom: SecureRandom,
): Pick<PairCode, 'code' | 'encryptionKey'> {
  const codeBytes = secureRandom.generateBytes(4);
  const codeNumber = new DataView(codeBytes.buffer, codeBytes.byteOffset).getUint32(0);
  return {
    code: String(codeNumber % 10 ** CODE_DIGIT_COUNT).padStart(CODE_DIGIT_COUNT, '0'),
    encryptionKey: btoa(String.fromCharCode(...secureRandom.generateBytes(KEY_BYTES))),
  };
}

export function importPairKey(cipher: Cipher, encryptionKey: string): Promise<CipherKey> {
  return cipher.importKey(Uint8Array.from(atob(encryptionKey), (text) => text.charCodeAt(0)));
}
