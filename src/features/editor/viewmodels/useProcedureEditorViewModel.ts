import { useState } from 'react';
import type { ProcedureContent } from '../../../domain/procedureContent';
import {
  applyProcedureFields,
  BLANK_PROCEDURE_FIELDS,
  getProcedureFields,
  PROCEDURE_TEXT_LIMITS,
  type ProcedureFields,
} from '../../../domain/procedureFields';
import { hasOverLimitField } from '../../../domain/textLimits';
import { useShopStore } from '../../../shared/contexts';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import type { Autosave } from '../services/Autosave';
import { useAutosave } from './useAutosave';
import { type EditorExit, useEditorExit } from './useEditorExit';

interface ProcedureEditorViewModel {
  procedureId: string;
  /** Undefined until something is entered in a new procedure. */
  content: ProcedureContent | undefined;
  isNew: boolean;
  autosave: Autosave<ProcedureFields>;
  exit: EditorExit;
  openSheet: 'menu' | 'delete' | null;
  openMenu: () => void;
  closeSheet: () => void;
  openPrint: () => void;
  requestDelete: () => void;
  confirmDelete: () => void;
}

export function useProcedureEditorViewModel(): ProcedureEditorViewModel {
  const { procedureId, categoryId = null } = useRouteParams<'ProcedureEditor'>();
  const navigation = useRootNavigation();
  const store = useShopStore();
  const content = useProcedureContent(procedureId);
  const [isNew] = useState(content === undefined);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  const autosave = useAutosave({
    isStored: content !== undefined,
    initialFields: content
      ? getProcedureFields(content.procedure)
      : { ...BLANK_PROCEDURE_FIELDS, categoryId },
    hasOverLimitText: (fields) => hasOverLimitField(fields, PROCEDURE_TEXT_LIMITS),
    write: (fields) =>
      store.editProcedure(procedureId, (stored) => applyProcedureFields(stored, fields)),
  });
  const exit = useEditorExit(autosave);

  return {
    procedureId,
    content,
    isNew,
    autosave,
    exit,
    openSheet,
    openMenu: () => {
      void autosave.flush();
      setOpenSheet('menu');
    },
    closeSheet: () => setOpenSheet(null),
    openPrint: () => navigation.navigate('Print', { procedureId }),
    requestDelete: () => setOpenSheet('delete'),
    confirmDelete: () =>
      exit.deleteAndLeave(
        () => store.deleteProcedure(procedureId),
        () => navigation.popTo('Tabs', { screen: 'Library' }),
      ),
  };
}
