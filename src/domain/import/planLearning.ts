import type { ChangeSet } from '../changeSet';
import type { History } from '../deletion';
import { abandonInterruptedRun } from '../executionRuns';
import { MAX_TEXT_LENGTH } from '../limits';
import { getNameKey } from '../names';
import {
  type ExecutionRun,
  getRecordKey,
  type Learner,
  type Progress,
  type RecordSet,
} from '../records';
import { findLearner, findProgress, listProcedureProgress, type ShopState } from '../shopState';
import { appendSuffix } from '../text';
import { getImportAction, type ImportChoices } from './importChoices';
import type { ImportPreview } from './importPreview';
import { hasSameContent } from './incomingContents';
import { mergeProgress, rebaseProgress, type RevisionMapping } from './mergeProgress';

interface LearningInput {
  state: ShopState;
  records: RecordSet;
  preview: ImportPreview;
  choices: ImportChoices;
  localHistory: History;
  now: string;
}

/** No run can still be in progress on the phone that imports it. */
export function endImportedRun(run: ExecutionRun): ExecutionRun {
  return run.state === 'running' ? abandonInterruptedRun(run) : run;
}

/** The learners to create. One who shares a name with another becomes "Sam (2)". */
function planNewLearners(state: ShopState, incomingLearners: readonly Learner[]): Learner[] {
  const nameKeys = new Set(state.learners.map((learner) => getNameKey(learner.displayName)));
  return incomingLearners
    .filter((learner) => !findLearner(state, learner.id))
    .map((learner) => {
      let { displayName } = learner;
      for (let number = 2; nameKeys.has(getNameKey(displayName)); number++) {
        displayName = appendSuffix(learner.displayName, ` (${number})`, MAX_TEXT_LENGTH.name);
      }
      nameKeys.add(getNameKey(displayName));
      return { ...learner, displayName };
    });
}

/** The progress records that change: local ones under a replaced procedure, and merged ones. */
function planProgress(
  { state, preview, choices, now }: LearningInput,
  incomingProgress: readonly Progress[],
): Progress[] {
  const progressByKey = new Map<string, Progress>();
  const mappingByProcedureId = new Map<string, RevisionMapping>();

  for (const item of preview.procedures) {
    const { incoming, local = incoming } = item;
    const { id, revision: incomingRevision } = incoming.procedure;
    const localRevision = local.procedure.revision;
    const isSameContent = item.status !== 'conflict' || hasSameContent(local, incoming);

    if (getImportAction(item, choices) === 'takeTheirs') {
      const localMapping = {
        sourceRevision: localRevision,
        keptRevision: incomingRevision,
        isSameContent,
      };
      for (const progress of listProcedureProgress(state, id)) {
        progressByKey.set(getRecordKey(progress), rebaseProgress(progress, localMapping));
      }
      mappingByProcedureId.set(id, {
        sourceRevision: incomingRevision,
        keptRevision: incomingRevision,
        isSameContent: true,
      });
    } else {
      mappingByProcedureId.set(id, {
        sourceRevision: incomingRevision,
        keptRevision: localRevision,
        isSameContent,
      });
    }
  }

  for (const progress of incomingProgress) {
    const key = getRecordKey(progress);
    const incoming = rebaseProgress(progress, mappingByProcedureId.get(progress.procedureId)!);
    const local =
      progressByKey.get(key) ?? findProgress(state, progress.learnerId, progress.procedureId);
    progressByKey.set(key, local ? mergeProgress(local, incoming, now) : incoming);
  }

  return Array.from(progressByKey.values()).filter((progress) => {
    const stored = findProgress(state, progress.learnerId, progress.procedureId);
    return !stored || JSON.stringify(stored) !== JSON.stringify(progress);
  });
}

function excludeKnownRecords<Item extends { id: string }>(
  incoming: readonly Item[],
  local: readonly Item[],
): Item[] {
  const localIds = new Set(local.map(({ id }) => id));
  return incoming.filter(({ id }) => !localIds.has(id));
}

/** Merges learners, progress, attempts and runs for every procedure that is not skipped. */
export function planLearning(input: LearningInput): ChangeSet {
  const { state, records, preview, choices, localHistory } = input;
  const localIdByIncomingId = new Map<string | null, string>(
    preview.learnerMatches
      .filter(({ incoming }) => choices.isSamePersonByLearnerId.get(incoming.id))
      .map(({ incoming, local }) => [incoming.id, local.id]),
  );

  function selectAccepted<Item extends { procedureId: string; learnerId: string | null }>(
    items: readonly Item[],
  ): Item[] {
    return items
      .filter((item) => !choices.skippedProcedureIds.has(item.procedureId))
      .map((item) => {
        const learnerId = localIdByIncomingId.get(item.learnerId);
        return learnerId ? { ...item, learnerId } : item;
      });
  }

  const distinctLearners = records.learners.filter(({ id }) => !localIdByIncomingId.has(id));
  const runs = selectAccepted(records.executionRuns).map(endImportedRun);
  return {
    put: {
      learners: planNewLearners(state, distinctLearners),
      progress: planProgress(input, selectAccepted(records.progress)),
      quizAttempts: excludeKnownRecords(
        selectAccepted(records.quizAttempts),
        localHistory.quizAttempts,
      ),
      executionRuns: excludeKnownRecords(runs, localHistory.executionRuns),
    },
  };
}
