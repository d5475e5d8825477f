import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaItem } from '../../../domain/records';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import type { Attachments } from './useAttachments';

export interface AttachmentSheetState {
  kind: 'menu' | 'remove';
  mediaItem: MediaItem;
}

interface AttachmentSheetProps {
  sheet: AttachmentSheetState;
  attachments: Attachments;
  onChange: (sheet: AttachmentSheetState | null) => void;
}

export function AttachmentSheet({
  sheet: { kind, mediaItem },
  attachments: { mediaItems, openAttachment, moveAttachment, removeAttachment },
  onChange,
}: AttachmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const index = mediaItems.findIndex(({ id }) => id === mediaItem.id);

  if (kind === 'remove') {
    return (
      <ConfirmSheet
        title={t(`media.removeTitle.${mediaItem.kind}`)}
        message={t('media.removeMessage')}
        confirmLabel={t('media.remove')}
        onConfirm={() => removeAttachment(mediaItem)}
        onClose={() => onChange(null)}
      />
    );
  }
  return (
    <MenuSheet
      title={t(`media.name.${mediaItem.kind}`, { number: index + 1 })}
      items={[
        { icon: 'maximize-2', label: t('media.preview'), onPress: () => openAttachment(mediaItem) },
        index > 0 && {
          icon: 'arrow-left',
          label: t('media.moveEarlier'),
          onPress: () => moveAttachment(index, index - 1),
        },
        index < mediaItems.length - 1 && {
          icon: 'arrow-right',
          label: t('media.moveLater'),
          onPress: () => moveAttachment(index, index + 1),
        },
        {
          icon: 'trash-2',
          label: t('media.remove'),
          isDestructive: true,
          onPress: () => onChange({ kind: 'remove', mediaItem }),
        },
      ]}
      onClose={() => onChange(null)}
    />
  );
}
