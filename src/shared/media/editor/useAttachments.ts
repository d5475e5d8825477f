import { useState } from 'react';
import { moveItem } from '../../../domain/collections';
import { moveMediaItem, removeMediaItem } from '../../../domain/media';
import { listStepMediaItems } from '../../../domain/procedureContent';
import type { MediaItem } from '../../../domain/records';
import type { StepLocation } from '../../../domain/steps';
import { useShopStore } from '../../contexts';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useProcedureContent } from '../../hooks/useShopState';
import { useRootNavigation } from '../../routes';

export interface Attachments {
  mediaItems: MediaItem[];
  openAttachment: (mediaItem: MediaItem) => void;
  moveAttachment: (fromIndex: number, toIndex: number) => void;
  removeAttachment: (mediaItem: MediaItem) => void;
}

export function useAttachments({ procedureId, stepId }: StepLocation): Attachments {
  const store = useShopStore();
  const navigation = useRootNavigation();
  const reportSave = useSaveReporter();
  const content = useProcedureContent(procedureId);
  // A dropped item shows in its new position while the commit runs.
  const [uncommittedItems, setUncommittedItems] = useState<MediaItem[] | null>(null);
  const mediaItems = uncommittedItems ?? (content ? listStepMediaItems(content, stepId) : []);

  return {
    mediaItems,
    openAttachment: ({ id }) =>
      navigation.navigate('MediaViewer', { procedureId, mediaItemId: id }),

    async moveAttachment(fromIndex, toIndex) {
      const mediaItem = mediaItems[fromIndex];
      if (mediaItem && fromIndex !== toIndex) {
        setUncommittedItems(moveItem(mediaItems, fromIndex, toIndex));
        await reportSave(
          store.editProcedure(procedureId, (stored) => moveMediaItem(stored, mediaItem, toIndex)),
        );
        setUncommittedItems(null);
      }
    },

    removeAttachment: ({ id }) =>
      reportSave(store.editProcedure(procedureId, (stored) => removeMediaItem(stored, id))),
  };
}
