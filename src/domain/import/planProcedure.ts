import { type ChangeSet, combineChangeSets } from '../changeSet';
import { indexById } from '../collections';
import { diffChildRecords } from '../contentChanges';
import { MAX_TEXT_LENGTH } from '../limits';
import type { ProcedureContent } from '../procedureContent';
import { appendSuffix } from '../text';
import { getImportAction, type ImportChoices } from './importChoices';
import type { IncomingProcedure } from './importPreview';
import type { LibraryPlacement } from './LibraryPlacement';
import type { MediaPlan } from './MediaPlan';

interface ProcedurePlanContext {
  choices: ImportChoices;
  placement: LibraryPlacement;
  mediaPlan: MediaPlan;
  createId: () => string;
}

function planAddition(
  { procedure, ...children }: ProcedureContent,
  { placement, mediaPlan }: ProcedurePlanContext,
): ChangeSet {
  return {
    put: {
      ...children,
      procedures: [
        placement.appendProcedure(procedure, placement.getLocalCategoryId(procedure.categoryId)),
      ],
      mediaItems: children.mediaItems.map((item) => mediaPlan.resolveItem(item)),
    },
  };
}

/** Updates in place, so the card's position, progress, runs and printed codes survive. */
function planReplacement(
  incoming: ProcedureContent,
  local: ProcedureContent,
  { mediaPlan }: ProcedurePlanContext,
): ChangeSet {
  const localItemById = indexById(local.mediaItems);
  const { categoryId, sortIndex } = local.procedure;
  const mediaItems = incoming.mediaItems.map((item) =>
    mediaPlan.resolveItem(item, localItemById.get(item.id)),
  );
  return combineChangeSets([
    { put: { procedures: [{ ...incoming.procedure, categoryId, sortIndex }] } },
    diffChildRecords(local, { ...incoming, mediaItems }),
  ]);
}

/** Leaves the local content as it is, and takes only the files that it lacks. */
function planMissingFiles(
  incoming: ProcedureContent,
  local: ProcedureContent,
  { mediaPlan }: ProcedurePlanContext,
): ChangeSet {
  const incomingItemById = indexById(incoming.mediaItems);
  const mediaItems = local.mediaItems.map((item) => {
    const incomingItem = incomingItemById.get(item.id);
    const { stepId, sortIndex } = item;
    return incomingItem
      ? mediaPlan.resolveItem({ ...incomingItem, stepId, sortIndex }, item)
      : item;
  });
  return diffChildRecords(local, { ...local, mediaItems });
}

function planCopy(
  incoming: ProcedureContent,
  local: ProcedureContent,
  context: ProcedurePlanContext,
): ChangeSet {
  const { choices, placement, mediaPlan, createId } = context;
  const procedureId = createId();
  const title = appendSuffix(
    incoming.procedure.title,
    choices.copyTitleSuffix,
    MAX_TEXT_LENGTH.procedureTitle,
  );
  const procedure = { ...incoming.procedure, id: procedureId, title, revision: 1 };
  const copiedStepIdById = new Map(incoming.steps.map((step) => [step.id, createId()]));
  const localItemById = indexById(local.mediaItems);

  return {
    put: {
      procedures: [placement.appendProcedure(procedure, local.procedure.categoryId)],
      steps: incoming.steps.map((step) => ({
        ...step,
        id: copiedStepIdById.get(step.id)!,
        procedureId,
      })),
      mediaItems: incoming.mediaItems.map((item) => ({
        ...mediaPlan.resolveCopiedItem(item, localItemById.get(item.id)),
        id: createId(),
        stepId: copiedStepIdById.get(item.stepId)!,
      })),
      quizQuestions: incoming.quizQuestions.map((question) => ({
        ...question,
        id: createId(),
        procedureId,
      })),
    },
  };
}

export function planProcedure(item: IncomingProcedure, context: ProcedurePlanContext): ChangeSet {
  const { incoming, local } = item;
  const action = getImportAction(item, context.choices);
  if (action === 'skip') {
    return {};
  }
  if (!local) {
    return planAddition(incoming, context);
  }
  switch (action) {
    case 'takeTheirs':
      return planReplacement(incoming, local, context);
    case 'keepBoth':
      return planCopy(incoming, local, context);
    default:
      return planMissingFiles(incoming, local, context);
  }
}
