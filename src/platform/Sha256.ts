export interface Sha256 {
  /** The 32-byte digest of `bytes`, computed natively. */
  computeDigest(bytes: Uint8Array): Promise<Uint8Array>;
}
