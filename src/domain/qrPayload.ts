import { z } from 'zod';
import { isLocalAddress, type PairCode, pairCodeSchema, TRANSFER_VERSION } from './pairCode';
import type { ShopState } from './shopState';

/** The blank margin that ISO/IEC 18004 requires on each side of a code. */
export const QUIET_ZONE_MODULE_COUNT = 4;

export interface ProcedureLink {
  procedureId: string;
  stepId?: string;
}

export type RejectionReason = 'foreign' | 'missingProcedure' | 'newerVersion' | 'nonLocalAddress';

export type QrPayload =
  | { kind: 'procedure'; link: ProcedureLink }
  | { kind: 'pair'; pairCode: PairCode }
  | { kind: 'rejected'; reason: RejectionReason };

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const LINK_PATTERN = new RegExp(`^procapp://p/(${UUID_PATTERN})(?:/s/(${UUID_PATTERN}))?/?$`);

/** A later version may change every other field. */
const newerPairCodeSchema = z.object({
  t: z.literal('pair'),
  version: z.int().gt(TRANSFER_VERSION),
});
const nonLocalPairCodeSchema = pairCodeSchema.extend({
  ip: z.string().refine((ipAddress) => !isLocalAddress(ipAddress)),
});

export function formatProcedureLink({ procedureId, stepId }: ProcedureLink): string {
  return `procapp://p/${procedureId}${stepId ? `/s/${stepId}` : ''}`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parsePairCode(text: string): QrPayload {
  const json = parseJson(text);
  const { data: pairCode } = pairCodeSchema.safeParse(json);
  if (pairCode) {
    return { kind: 'pair', pairCode };
  }
  if (newerPairCodeSchema.safeParse(json).success) {
    return { kind: 'rejected', reason: 'newerVersion' };
  }
  const isNonLocal = nonLocalPairCodeSchema.safeParse(json).success;
  return { kind: 'rejected', reason: isNonLocal ? 'nonLocalAddress' : 'foreign' };
}

/** Parses the text of a scanned code or the URL of an incoming link. Never throws. */
export function parseQrPayload(text: string): QrPayload {
  const trimmedText = text.trim();
  const [, procedureId, stepId] = LINK_PATTERN.exec(trimmedText.toLowerCase()) ?? [];
  return procedureId
    ? { kind: 'procedure', link: { procedureId, stepId } }
    : parsePairCode(trimmedText);
}

/** Like `parseQrPayload`, but also rejects a link to a procedure that `state` lacks. */
export function resolveQrPayload(text: string, state: ShopState): QrPayload {
  const payload = parseQrPayload(text);
  return payload.kind === 'procedure' && !state.contentByProcedureId.has(payload.link.procedureId)
    ? { kind: 'rejected', reason: 'missingProcedure' }
    : payload;
}
