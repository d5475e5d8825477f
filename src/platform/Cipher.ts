export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** A message is a random nonce, the ciphertext and the tag, concatenated. */
export interface CipherKey {
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the key, `message` or `additionalData` differs from the encrypted one. */
  decrypt(message: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** AES-256-GCM. */
export interface Cipher {
  importKey(keyBytes: Uint8Array): Promise<CipherKey>;
}
