import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDraftReason } from '../../../domain/procedureContent';
import { IconButton } from '../../../shared/components/IconButton';
import { MenuSheet } from '../../../shared/components/sheets/MenuSheet';
import { getProcedureTitle } from '../../../shared/i18n/displayText';
import { DeleteProcedureSheet } from '../../../shared/procedures/DeleteProcedureSheet';
import { EditorFrame } from '../components/EditorFrame';
import { OutlineList } from '../components/OutlineList';
import { ProcedureForm } from '../components/ProcedureForm';
import { useProcedureEditorViewModel } from '../viewmodels/useProcedureEditorViewModel';

export function ProcedureEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useProcedureEditorViewModel();
  const { content, isNew, autosave, openSheet, closeSheet } = viewModel;
  const draftReason = content ? getDraftReason(content) : 'missingTitleAndSteps';

  return (
    <EditorFrame
      title={t(isNew ? 'editor.procedure.newTitle' : 'editor.procedure.editTitle')}
      isStored={content !== undefined}
      autosave={autosave}
      exit={viewModel.exit}
      menuButton={
        <IconButton icon="more-horizontal" label={t('common.more')} onPress={viewModel.openMenu} />
      }
    >
      <OutlineList
        procedureId={viewModel.procedureId}
        onFieldBlur={() => autosave.flush()}
        renderForm={(fieldEvents) => (
          <ProcedureForm
            autosave={autosave}
            fieldEvents={fieldEvents}
            isNew={isNew}
            hasSteps={Boolean(content?.steps.length)}
          />
        )}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={getProcedureTitle(t, autosave.getFields())}
          onClose={closeSheet}
          items={[
            {
              icon: 'printer',
              label: t('editor.procedure.printQr'),
              description: t('editor.procedure.printQrHint'),
              disabledReason: draftReason ? t(`common.draft.${draftReason}`) : undefined,
              onPress: viewModel.openPrint,
            },
            content !== undefined && {
              icon: 'trash-2',
              label: t('common.deleteProcedure.action'),
              isDestructive: true,
              onPress: viewModel.requestDelete,
            },
          ]}
        />
      )}
      {openSheet === 'delete' && content && (
        <DeleteProcedureSheet
          content={content}
          onConfirm={viewModel.confirmDelete}
          onClose={closeSheet}
        />
      )}
    </EditorFrame>
  );
}
