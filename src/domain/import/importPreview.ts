import { isSameName } from '../names';
import type { ProcedureContent } from '../procedureContent';
import type { Learner, RecordSet } from '../records';
import { findLearner, type ShopState } from '../shopState';
import { groupIncomingContents, hasSameContent } from './incomingContents';

export type IncomingProcedure =
  | { status: 'new'; incoming: ProcedureContent; local?: undefined }
  | { status: 'unchanged' | 'conflict'; incoming: ProcedureContent; local: ProcedureContent };

/** An unknown incoming learner, and the local learner who has the same name. */
interface LearnerMatch {
  incoming: Learner;
  local: Learner;
}

export interface ImportPreview {
  procedures: IncomingProcedure[];
  learnerMatches: LearnerMatch[];
}

function compareProcedure(state: ShopState, incoming: ProcedureContent): IncomingProcedure {
  const local = state.contentByProcedureId.get(incoming.procedure.id);
  if (!local) {
    return { status: 'new', incoming };
  }
  const isUnchanged =
    local.procedure.revision === incoming.procedure.revision && hasSameContent(local, incoming);
  return { status: isUnchanged ? 'unchanged' : 'conflict', incoming, local };
}

export function previewImport(state: ShopState, records: RecordSet): ImportPreview {
  return {
    procedures: groupIncomingContents(records).map((incoming) => compareProcedure(state, incoming)),
    learnerMatches: records.learners
      .filter((incoming) => !findLearner(state, incoming.id))
      .flatMap((incoming) => {
        const local = state.learners.find((learner) =>
          isSameName(learner.displayName, incoming.displayName),
        );
        return local ? [{ incoming, local }] : [];
      }),
  };
}
