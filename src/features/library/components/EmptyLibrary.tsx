import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { LibraryActions } from '../viewmodels/useLibraryActions';

export function EmptyLibrary({ actions }: { actions: LibraryActions }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="book-open"
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button
        icon="plus"
        label={t('library.add.blank')}
        onPress={() => actions.createProcedure()}
      />
      <Button
        variant="secondary"
        icon="grid"
        label={t('library.empty.templates')}
        onPress={actions.openTemplates}
      />
    </EmptyState>
  );
}
