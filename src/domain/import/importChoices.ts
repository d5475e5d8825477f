import type { ImportPreview, IncomingProcedure } from './importPreview';

export const CONFLICT_RESOLUTIONS = ['keepMine', 'takeTheirs', 'keepBoth'] as const;
export type ConflictResolution = (typeof CONFLICT_RESOLUTIONS)[number];

/** The user's answers to an ImportPreview. */
export interface ImportChoices {
  skippedProcedureIds: ReadonlySet<string>;
  resolutionByProcedureId: ReadonlyMap<string, ConflictResolution>;
  /** The answer to "Same person?", by incoming learner id. */
  isSamePersonByLearnerId: ReadonlyMap<string, boolean>;
  /** Ends the title of a Keep both copy, in the app's language. */
  copyTitleSuffix: string;
}

export function createImportChoices(
  copyTitleSuffix: string,
  answers: Partial<ImportChoices> = {},
): ImportChoices {
  return {
    skippedProcedureIds: new Set(),
    resolutionByProcedureId: new Map(),
    isSamePersonByLearnerId: new Map(),
    copyTitleSuffix,
    ...answers,
  };
}

export type ImportAction = 'skip' | 'add' | 'leaveUnchanged' | ConflictResolution;

/** A conflict without an answer keeps the local procedure, which loses nothing. */
export function getImportAction(
  { status, incoming }: IncomingProcedure,
  choices: ImportChoices,
): ImportAction {
  const { id } = incoming.procedure;
  if (choices.skippedProcedureIds.has(id)) {
    return 'skip';
  }
  if (status === 'conflict') {
    return choices.resolutionByProcedureId.get(id) ?? 'keepMine';
  }
  return status === 'new' ? 'add' : 'leaveUnchanged';
}

export function countOpenQuestions(preview: ImportPreview, choices: ImportChoices): number {
  const openConflicts = preview.procedures.filter(
    ({ status, incoming: { procedure } }) =>
      status === 'conflict' &&
      !choices.skippedProcedureIds.has(procedure.id) &&
      !choices.resolutionByProcedureId.has(procedure.id),
  );
  const openMatches = preview.learnerMatches.filter(
    ({ incoming }) => !choices.isSamePersonByLearnerId.has(incoming.id),
  );
  return openConflicts.length + openMatches.length;
}
