import type { RecordSet } from './records';

function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

function resolveOptionalId(id: string | null, knownIds: ReadonlySet<string>): string | null {
  return id !== null && knownIds.has(id) ? id : null;
}

/**
 * Applies the deletion rules to records that refer to a missing one. The database has no foreign
 * keys, and a single broken reference would make a restore refuse the whole backup.
 */
export function removeDanglingReferences(records: RecordSet): RecordSet {
  const categoryIds = collectIds(records.categories);
  const procedureIds = collectIds(records.procedures);
  const learnerIds = collectIds(records.learners);
  const hasProcedure = (record: { procedureId: string }): boolean =>
    procedureIds.has(record.procedureId);
  const hasLearner = (record: { learnerId: string }): boolean => learnerIds.has(record.learnerId);
  const steps = records.steps.filter(hasProcedure);
  const stepIds = collectIds(steps);

  return {
    ...records,
    procedures: records.procedures.map((procedure) => ({
      ...procedure,
      categoryId: resolveOptionalId(procedure.categoryId, categoryIds),
    })),
    steps,
    mediaItems: records.mediaItems.filter((item) => stepIds.has(item.stepId)),
    quizQuestions: records.quizQuestions.filter(hasProcedure),
    progress: records.progress.filter(hasProcedure).filter(hasLearner),
    quizAttempts: records.quizAttempts.filter(hasProcedure).filter(hasLearner),
    executionRuns: records.executionRuns
      .filter(hasProcedure)
      .map((run) => ({ ...run, learnerId: resolveOptionalId(run.learnerId, learnerIds) })),
    settings: records.settings.map((settings) => ({
      ...settings,
      currentLearnerId: resolveOptionalId(settings.currentLearnerId, learnerIds),
    })),
  };
}
