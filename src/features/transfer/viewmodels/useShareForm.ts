import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import type { Learner } from '../../../domain/records';
import {
  listShareableContents,
  type ShareSelection,
  sumMediaBytes,
} from '../../../domain/shareSelection';
import type { ShopState } from '../../../domain/shopState';
import { useShopStore } from '../../../shared/contexts';
import { joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { type IdSelection, useIdSelection } from './useIdSelection';

interface ShareCandidates {
  contents: readonly ProcedureContent[];
  procedureIds: readonly string[];
  draftCount: number;
  learners: readonly Learner[];
  learnerIds: readonly string[];
}

export interface ShareForm extends ShareCandidates {
  procedureSelection: IdSelection;
  learnerSelection: IdSelection;
  isProgressIncluded: boolean;
  setIsProgressIncluded: (isIncluded: boolean) => void;
  setIsMediaIncluded: (isIncluded: boolean) => void;
  selection: ShareSelection;
  /** "3 procedures · 48 MB". */
  selectionSummary: string;
  librarySummary: string;
  /** Why sharing cannot start yet; undefined once it can. */
  blockedReason: string | undefined;
}

/** The procedure that the screen was opened for comes first, where its tick is in view. */
function listCandidates(state: ShopState, firstProcedureId: string | undefined): ShareCandidates {
  const isFirst = ({ procedure }: ProcedureContent): number =>
    Number(procedure.id === firstProcedureId);
  const contents = listShareableContents(state).sort(
    (first, second) => isFirst(second) - isFirst(first),
  );
  return {
    contents,
    procedureIds: contents.map(({ procedure }) => procedure.id),
    draftCount: state.contentByProcedureId.size - contents.length,
    learners: state.learners,
    learnerIds: state.learners.map(({ id }) => id),
  };
}

export function useShareForm(initialProcedureId: string | undefined): ShareForm {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const store = useShopStore();
  const [candidates] = useState(() => listCandidates(store.getState(), initialProcedureId));
  const { contents, procedureIds, learnerIds } = candidates;
  const procedureSelection = useIdSelection(
    procedureIds,
    procedureIds.filter((id) => id === initialProcedureId),
  );
  const learnerSelection = useIdSelection(learnerIds, learnerIds);
  const [isMediaIncluded, setIsMediaIncluded] = useState(true);
  const [isProgressIncluded, setIsProgressIncluded] = useState(false);
  const selection: ShareSelection = {
    procedureIds: procedureSelection.selectedIds,
    isMediaIncluded,
    learnerIds: isProgressIncluded ? learnerSelection.selectedIds : new Set(),
  };

  function summarizeContents(listedContents: readonly ProcedureContent[]): string {
    const byteCount = isMediaIncluded ? sumMediaBytes(listedContents) : 0;
    return joinDetails([
      t('common.procedureCount', { count: listedContents.length }),
      byteCount > 0 && formatByteCount(byteCount),
    ]);
  }

  function getBlockedReason(): string | undefined {
    if (selection.procedureIds.size === 0) {
      return t('importing.nothingTicked');
    }
    return isProgressIncluded && selection.learnerIds.size === 0
      ? t('transfer.form.noLearnerTicked')
      : undefined;
  }

  return {
    ...candidates,
    procedureSelection,
    learnerSelection,
    isProgressIncluded,
    setIsProgressIncluded,
    setIsMediaIncluded,
    selection,
    selectionSummary: summarizeContents(
      contents.filter(({ procedure }) => selection.procedureIds.has(procedure.id)),
    ),
    librarySummary: summarizeContents(contents),
    blockedReason: getBlockedReason(),
  };
}
