import { concatenateBytes } from '../../src/data/bytes';
import { type Cipher, NONCE_BYTES } from '../../src/platform/Cipher';

const ALGORITHM = 'AES-GCM';

export const webCipher: Cipher = {
  async importKey(keyBytes) {
    const key = await crypto.subtle.importKey('raw', keyBytes.slice(), ALGORITHM, false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async encrypt(plaintext, additionalData) {
        const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
        const parameters = { name: ALGORITHM, iv, additionalData };
        const ciphertext = await crypto.subtle.encrypt(parameters, key, plaintext.slice());
        return concatenateBytes([iv, new Uint8Array(ciphertext)]);
      },

      async decrypt(message, additionalData) {
        const parameters = { name: ALGORITHM, iv: message.slice(0, NONCE_BYTES), additionalData };
        return new Uint8Array(
          await crypto.subtle.decrypt(parameters, key, message.slice(NONCE_BYTES)),
        );
      },
    };
  },
};
