import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../../theme';
import { AttachmentThumbnail } from './AttachmentThumbnail';

const TILE_SIZE = 100;

interface AttachmentTileProps {
  mediaItem: MediaItem;
  index: number;
  itemCount: number;
  isDragging: boolean;
  onStartDrag: () => void;
  onOpen: () => void;
  onShowMenu: () => void;
  onMove: (toIndex: number) => void;
}

export function AttachmentTile({
  mediaItem,
  index,
  itemCount,
  isDragging,
  onStartDrag,
  onOpen,
  onShowMenu,
  onMove,
}: AttachmentTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onMedia } = usePalette();
  const name = t(`media.name.${mediaItem.kind}`, { number: index + 1 });
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveEarlier', label: t('media.moveEarlier') }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveLater', label: t('media.moveLater') }] : []),
  ];

  return (
    <View style={[styles.cell, isDragging && styles.draggedCell]}>
      <Touchable
        aria-label={name}
        accessibilityHint={t('media.openHint')}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index + (nativeEvent.actionName === 'moveEarlier' ? -1 : 1))
        }
        onPress={onOpen}
        onLongPress={onStartDrag}
        style={[styles.tile, isDragging && styles.draggedTile]}
      >
        <AttachmentThumbnail mediaItem={mediaItem} />
      </Touchable>
      <Touchable aria-label={t('media.moreFor', { name })} onPress={onShowMenu} style={styles.more}>
        <View style={styles.moreCircle}>
          <Icon name="more-horizontal" size={16} color={onMedia} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  cell: { marginRight: SPACING.sm },
  draggedCell: { transform: [{ scale: 0.94 }] },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceAlt,
  },
  draggedTile: { borderWidth: 3, borderColor: palette.primary },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 5,
  },
  moreCircle: { padding: 5, borderRadius: RADIUS.round, backgroundColor: palette.mediaScrim },
}));
