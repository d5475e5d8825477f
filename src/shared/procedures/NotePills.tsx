import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../components/Pill';

/** Counts a procedure's highlighted notes; draws nothing for none. */
export function NoteCountPill({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  return count > 0 ? (
    <Pill tone="warning" icon="alert-triangle" label={t('common.noteCount', { count })} />
  ) : null;
}

/** Marks the row of a highlighted step. */
export function NoteMarkerPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="alert-triangle" accessibleName={t('common.warning.marker')} />;
}
