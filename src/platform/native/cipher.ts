import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { type Cipher, NONCE_BYTES, TAG_BYTES } from '../Cipher';

export const nativeCipher: Cipher = {
  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, {
          nonce: { length: NONCE_BYTES },
          tagLength: TAG_BYTES,
          additionalData,
        });
        return sealedData.combined();
      },

      async decrypt(message, additionalData) {
        const sealedData = AESSealedData.fromCombined(message, {
          ivLength: NONCE_BYTES,
          tagLength: TAG_BYTES,
        });
        const plaintext = await aesDecryptAsync(sealedData, key, { additionalData });
        // Android returns its whole output buffer, whose size is only an upper bound.
        return plaintext.subarray(0, message.length - NONCE_BYTES - TAG_BYTES);
      },
    };
  },
};
