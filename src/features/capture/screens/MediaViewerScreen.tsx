import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { MissingProcedureView } from '../../../shared/components/MissingProcedureView';
import { Typography } from '../../../shared/components/Typography';
import { useMediaFile } from '../../../shared/media/useMediaFile';
import { usePalette } from '../../../shared/theme';
import { FullScreenMedia } from '../components/FullScreenMedia';
import { MediaScreenFrame } from '../components/MediaScreenFrame';
import {
  type MediaViewerViewModel,
  useMediaViewerViewModel,
} from '../viewmodels/useMediaViewerViewModel';

function MediaViewer({ viewModel }: { viewModel: MediaViewerViewModel }): ReactElement {
  const { t } = useTranslation();
  const { onMedia } = usePalette();
  const { stepTitle, mediaItem, index, itemCount, showItem } = viewModel;
  const file = useMediaFile(mediaItem);
  const isZoomable = mediaItem.kind === 'photo' && !file.isMissing;
  const name = t(`media.name.${mediaItem.kind}`, { number: index + 1 });
  const pager = (
    <View style={styles.pager}>
      <IconButton
        variant="header"
        icon="chevron-left"
        label={t('capture.viewer.previous')}
        disabled={index === 0}
        onPress={() => showItem(index - 1)}
      />
      <Typography variant="chip" color={onMedia}>
        {t('capture.viewer.position', { number: index + 1, total: itemCount })}
      </Typography>
      <IconButton
        variant="header"
        icon="chevron-right"
        label={t('common.next')}
        disabled={index === itemCount - 1}
        onPress={() => showItem(index + 1)}
      />
    </View>
  );

  return (
    <MediaScreenFrame
      title={stepTitle}
      subtitle={isZoomable ? t('capture.viewer.zoomHint') : name}
      footer={itemCount > 1 && pager}
    >
      <FullScreenMedia key={mediaItem.fileName} mediaItem={mediaItem} file={file} name={name} />
    </MediaScreenFrame>
  );
}

export function MediaViewerScreen(): ReactElement {
  const viewModel = useMediaViewerViewModel();
  return viewModel ? <MediaViewer viewModel={viewModel} /> : <MissingProcedureView />;
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
