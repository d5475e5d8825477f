export const PREFERRED_PORT = 47_800;

export const CODE_LIFETIME_MS = 5 * 60_000;
export const CONNECT_TIMEOUT_MS = 20_000;
export const IDLE_TIMEOUT_MS = 20_000;
export const REVIEW_TIMEOUT_MS = 5 * 60_000;

export const MAX_HELLO_BYTES = 1024;
export const MAX_SEGMENT_PLAINTEXT_BYTES = 256 * 1024;
export const MAX_UNACKNOWLEDGED_BYTES = 2 * 1024 ** 2;
