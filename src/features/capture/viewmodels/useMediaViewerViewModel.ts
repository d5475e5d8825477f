import { useTranslation } from 'react-i18next';
import { listStepMediaItems } from '../../../domain/procedureContent';
import type { MediaItem } from '../../../domain/records';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import { getStepTitle } from '../../../shared/i18n/displayText';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';

export interface MediaViewerViewModel {
  stepTitle: string;
  mediaItem: MediaItem;
  index: number;
  itemCount: number;
  showItem: (index: number) => void;
}

/** Null once the media item has been deleted. */
export function useMediaViewerViewModel(): MediaViewerViewModel | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { procedureId, mediaItemId } = useRouteParams<'MediaViewer'>();
  const content = useProcedureContent(procedureId);
  const mediaItem = content?.mediaItems.find(({ id }) => id === mediaItemId);
  const step = content?.steps.find(({ id }) => id === mediaItem?.stepId);
  if (!content || !mediaItem || !step) {
    return null;
  }

  const stepItems = listStepMediaItems(content, step.id);
  return {
    stepTitle: getStepTitle(t, step),
    mediaItem,
    index: stepItems.indexOf(mediaItem),
    itemCount: stepItems.length,
    showItem: (index) => navigation.setParams({ mediaItemId: (stepItems[index] ?? mediaItem).id }),
  };
}
