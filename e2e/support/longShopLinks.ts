import { buildLongShop } from '../../dev/samples/longShop';
import { formatProcedureLink } from '../../src/domain/qrPayload';

const SEQUENCE_DIGIT_COUNT = 12;
const UNKNOWN_STEP_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

const { categories, contents } = buildLongShop();
const [{ procedure, steps }, draft] = contents;

function getSequenceNumber(id: string) {
  return parseInt(id.slice(-SEQUENCE_DIGIT_COUNT), 16);
}

/** Fixture ids are sequential. In the preview they start at 1, with the shop's category. */
function getPreviewId(id: string) {
  const sequenceNumber = getSequenceNumber(id) - getSequenceNumber(categories[0].id) + 1;
  const digits = sequenceNumber.toString(16).padStart(SEQUENCE_DIGIT_COUNT, '0');
  return `${id.slice(0, -SEQUENCE_DIGIT_COUNT)}${digits}`;
}

function formatQuery(stepId: string) {
  const link = formatProcedureLink({ procedureId: getPreviewId(procedure.id), stepId });
  return `sample=long&link=${encodeURIComponent(link)}`;
}

/** The preview options that launch the long sample from a link to one of its steps. */
export function getStepQuery(stepNumber: number) {
  return formatQuery(getPreviewId(steps[stepNumber - 1].id));
}

export function getDraftLink() {
  return formatProcedureLink({ procedureId: getPreviewId(draft.procedure.id) });
}

export function getDeletedStepQuery() {
  return formatQuery(UNKNOWN_STEP_ID);
}
