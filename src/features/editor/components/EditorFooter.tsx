import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';

interface EditorFooterProps {
  addNextLabel: string;
  onDone: () => void;
  onAddNext: () => void;
}

export function EditorFooter({ addNextLabel, onDone, onAddNext }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow isLastEmphasized>
      <Button variant="secondary" label={t('common.done')} onPress={onDone} />
      <Button icon="plus" label={addNextLabel} onPress={onAddNext} />
    </ButtonRow>
  );
}
