import { createHash } from 'node:crypto';
import type { Sha256 } from '../../src/platform/Sha256';

export const nodeSha256: Sha256 = {
  computeDigest: async (bytes) => createHash('sha256').update(bytes).digest(),
};
