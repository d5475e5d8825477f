import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_STEP_MEDIA_COUNT } from '../../../domain/limits';
import { DragList } from '../../components/DragList';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme';
import { AttachmentSheet, type AttachmentSheetState } from './AttachmentSheet';
import { AttachmentTile } from './AttachmentTile';
import type { Attachments } from './useAttachments';

export function AttachmentStrip({ attachments }: { attachments: Attachments }): ReactElement {
  const { t } = useTranslation();
  const { mediaItems, openAttachment, moveAttachment } = attachments;
  const [sheet, setSheet] = useState<AttachmentSheetState | null>(null);

  return (
    <>
      <DragList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={mediaItems}
        keyExtractor={({ id }) => id}
        initialNumToRender={MAX_STEP_MEDIA_COUNT}
        containerStyle={styles.container}
        contentContainerStyle={styles.content}
        onDragEnd={({ from, to }) => moveAttachment(from, to)}
        renderItem={({ item, isActive, drag }) => {
          const index = mediaItems.indexOf(item);
          return (
            <AttachmentTile
              mediaItem={item}
              index={index}
              itemCount={mediaItems.length}
              isDragging={isActive}
              onStartDrag={drag}
              onOpen={() => openAttachment(item)}
              onShowMenu={() => setSheet({ kind: 'menu', mediaItem: item })}
              onMove={(toIndex) => moveAttachment(index, toIndex)}
            />
          );
        }}
      />
      {mediaItems.length > 1 && (
        <Typography variant="caption" isSecondary>
          {t('media.reorderHint')}
        </Typography>
      )}
      {sheet && <AttachmentSheet sheet={sheet} attachments={attachments} onChange={setSheet} />}
    </>
  );
}

// The strip runs to the screen's edges, through the padding of the editor.
const styles = StyleSheet.create({
  container: { marginHorizontal: -SPACING.lg },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
