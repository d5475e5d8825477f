import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { type Cipher, NONCE_BYTES, TAG_BYTES } from '../../src/platform/Cipher';

const ALGORITHM = 'aes-256-gcm';

export const nodeCipher: Cipher = {
  importKey: async (keyBytes) => ({
    async encrypt(plaintext, additionalData) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, keyBytes, nonce).setAAD(additionalData);
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    async decrypt(message, additionalData) {
      const decipher = createDecipheriv(ALGORITHM, keyBytes, message.subarray(0, NONCE_BYTES));
      decipher.setAAD(additionalData).setAuthTag(message.subarray(-TAG_BYTES));
      const plaintext = decipher.update(message.subarray(NONCE_BYTES, -TAG_BYTES));
      decipher.final();
      return plaintext;
    },
  }),
};
