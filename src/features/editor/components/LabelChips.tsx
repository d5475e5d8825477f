import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LABEL_COUNT } from '../../../domain/limits';
import { Chip } from '../../../shared/components/Chip';
import { Typography } from '../../../shared/components/Typography';
import { useDoubleTapFilter } from '../viewmodels/useDoubleTapFilter';
import { LabelSheet } from './LabelSheet';

interface LabelChipsProps {
  labels: string[];
  onChange: (labels: string[]) => Promise<unknown>;
}

/** The chips of a wrapping row: one per label, then the one that adds a label. */
export function LabelChips({ labels, onChange }: LabelChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterDoubleTap = useDoubleTapFilter();

  function removeLabel(removedLabel: string): void {
    filterDoubleTap(() => onChange(labels.filter((label) => label !== removedLabel)));
  }

  return (
    <>
      {labels.map((label) => (
        <Chip
          key={label}
          label={label}
          trailingIcon="x"
          aria-label={t('editor.label.remove', { label })}
          onPress={() => removeLabel(label)}
        />
      ))}
      {labels.length < MAX_LABEL_COUNT ? (
        <Chip
          icon="plus"
          label={t('editor.label.name')}
          aria-label={t('editor.label.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Typography variant="caption" isSecondary>
          {t('editor.label.limit', { maxCount: MAX_LABEL_COUNT })}
        </Typography>
      )}
      {isSheetOpen && (
        <LabelSheet
          labels={labels}
          onAdd={(label) => onChange([...labels, label])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
