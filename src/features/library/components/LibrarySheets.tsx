import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../shared/components/sheets/MenuSheet';
import { useShopState } from '../../../shared/hooks/useShopState';
import { CategoryNameSheet } from '../../../shared/procedures/CategoryNameSheet';
import { DeleteProcedureSheet } from '../../../shared/procedures/DeleteProcedureSheet';
import type { CardCommandOptions } from '../viewmodels/useCardCommands';
import type { LibrarySheet } from '../viewmodels/useLibraryViewModel';
import { CardMenuSheet, MoveToCategorySheet } from './CardSheets';
import { CategoryMenuSheet, DeleteCategorySheet } from './CategorySheets';

interface SheetProps extends CardCommandOptions {
  onClose: () => void;
}

function AddMenuSheet({ actions, showSheet, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuSheet
      title={t('library.add.title')}
      onClose={onClose}
      items={[
        {
          icon: 'file-plus',
          label: t('library.add.blank'),
          description: t('library.add.blankHint'),
          waitsForClose: true,
          onPress: () => actions.createProcedure(),
        },
        {
          icon: 'grid',
          label: t('library.add.template'),
          description: t('library.add.templateHint'),
          onPress: actions.openTemplates,
        },
        {
          icon: 'folder-plus',
          label: t('common.newCategory'),
          description: t('library.add.categoryHint'),
          onPress: () => showSheet({ kind: 'newCategory' }),
        },
      ]}
    />
  );
}

export function LibrarySheets({
  sheet,
  ...sheetProps
}: SheetProps & { sheet: LibrarySheet }): ReactElement | undefined {
  const { actions, onClose } = sheetProps;
  const procedureId = 'procedureId' in sheet ? sheet.procedureId : undefined;
  const content = useShopState((state) =>
    procedureId ? state.contentByProcedureId.get(procedureId) : undefined,
  );

  switch (sheet.kind) {
    case 'addMenu':
      return <AddMenuSheet {...sheetProps} />;
    case 'cardMenu':
      return content && <CardMenuSheet content={content} {...sheetProps} />;
    case 'moveToCategory':
      return content && <MoveToCategorySheet content={content} {...sheetProps} />;
    case 'deleteProcedure':
      return (
        content && (
          <DeleteProcedureSheet
            content={content}
            onConfirm={() => actions.deleteProcedure(sheet.procedureId)}
            onClose={onClose}
          />
        )
      );
    case 'newCategory':
      return (
        <CategoryNameSheet
          onSubmit={(name) => actions.addCategory(name, sheet.procedureId)}
          onClose={onClose}
        />
      );
    case 'categoryMenu':
      return <CategoryMenuSheet category={sheet.category} {...sheetProps} />;
    case 'renameCategory':
      return (
        <CategoryNameSheet
          category={sheet.category}
          onSubmit={(name) => actions.renameCategory(sheet.category.id, name)}
          onClose={onClose}
        />
      );
    case 'deleteCategory':
      return <DeleteCategorySheet category={sheet.category} {...sheetProps} />;
  }
}
