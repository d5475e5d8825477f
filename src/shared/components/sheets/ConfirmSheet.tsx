import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { IconName } from '../Icon';
import { StatusMessage } from '../StatusMessage';
import { BottomSheet } from './BottomSheet';

/** The defaults describe a deletion. */
interface ConfirmSheetProps {
  title: string;
  message: string;
  icon?: IconName;
  isDestructive?: boolean;
  confirmLabel?: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Also called just before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  icon = 'trash-2',
  isDestructive = true,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel ?? t('common.keepIt')} onPress={onClose} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel ?? t('common.delete')}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet title={title} isTitleHidden footer={footer} onClose={onClose}>
      <StatusMessage
        variant="sheet"
        icon={icon}
        tone={isDestructive ? 'danger' : 'accent'}
        title={title}
        message={message}
      />
    </BottomSheet>
  );
}
