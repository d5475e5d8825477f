export interface SecureRandom {
  generateBytes(byteCount: number): Uint8Array;
}
