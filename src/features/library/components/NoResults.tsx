import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';

interface NoResultsProps {
  query: string;
  onClear: () => void;
}

export function NoResults({ query, onClear }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('library.search.emptyTitle')}
      message={t('library.search.emptyMessage', { query: query.trim() })}
    >
      <Button variant="secondary" label={t('library.search.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
