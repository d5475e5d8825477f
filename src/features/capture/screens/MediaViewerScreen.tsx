import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { MissingProcedureView } from '../../../shared/components/MissingProcedureView';
import { Typography } from '../../../shared/components/Typography';
import { usePalette } from '../../../shared/theme';
import { FullScreenMedia } from '../components/FullScreenMedia';
import { MediaScreenFrame } from '../components/MediaScreenFrame';
import { useMediaViewerViewModel } from '../viewmodels/useMediaViewerViewModel';

export function MediaViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const { onMedia } = usePalette();
  const viewModel = useMediaViewerViewModel();
  if (!viewModel) {
    return <MissingProcedureView />;
  }

  const { stepTitle, mediaItem, index, itemCount, showItem } = viewModel;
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
      subtitle={mediaItem.kind === 'photo' ? t('capture.viewer.zoomHint') : name}
      footer={itemCount > 1 && pager}
    >
      <FullScreenMedia key={mediaItem.fileName} mediaItem={mediaItem} name={name} />
    </MediaScreenFrame>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
