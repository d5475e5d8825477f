import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Sha256 } from '../Sha256';

export const nativeSha256: Sha256 = {
  async computeDigest(bytes) {
    return new Uint8Array(
      await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
    );
  },
};
