import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DraftReason } from '../../../domain/procedureContent';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { IconButton } from '../../../shared/components/IconButton';
import { Typography } from '../../../shared/components/Typography';
import { useMotionDuration } from '../../../shared/hooks/useMotionDuration';
import { createStyleHook, MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../shared/theme';

/** The scroll offset at which the first line of the header's title is under the toolbar. */
const TITLE_COVERED_OFFSET = 56;

export type ToolbarMode = 'transparent' | 'opaque' | 'titled';

export function getToolbarMode(scrollOffset: number): ToolbarMode {
  if (scrollOffset >= TITLE_COVERED_OFFSET) {
    return 'titled';
  }
  return scrollOffset > 0 ? 'opaque' : 'transparent';
}

export function useToolbarHeight(): number {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE + 2 * SPACING.md;
}

interface ViewerToolbarProps {
  title: string;
  mode: ToolbarMode;
  draftReason: DraftReason | null;
  onBack: () => void;
  onShare: () => void;
  onEdit: () => void;
}

/** Lies over the top of the page. */
export function ViewerToolbar({
  title,
  mode,
  draftReason,
  onBack,
  onShare,
  onEdit,
}: ViewerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onHeader } = usePalette();
  const motionDuration = useMotionDuration();
  const backdropStyle = {
    opacity: mode === 'transparent' ? 0 : 1,
    transitionProperty: 'opacity',
    // No fade after a jump, which would leave the white icons over the steps.
    transitionDuration: mode === 'titled' ? 0 : motionDuration,
  } as const;

  return (
    <View style={[styles.toolbar, { height: useToolbarHeight() }]}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <CappedTextView style={styles.row}>
        <IconButton variant="header" icon="arrow-left" label={t('common.back')} onPress={onBack} />
        <Typography
          variant="cardTitle"
          color={onHeader}
          numberOfLines={2}
          aria-hidden
          style={styles.title}
        >
          {mode === 'titled' && title}
        </Typography>
        <IconButton
          variant="header"
          icon="share-2"
          label={t('common.share')}
          disabled={draftReason !== null}
          accessibilityHint={draftReason ? t(`common.draft.${draftReason}`) : undefined}
          onPress={onShare}
        />
        <IconButton variant="header" icon="edit-2" label={t('common.edit')} onPress={onEdit} />
      </CappedTextView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'flex-end',
  },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.headerGradient[0] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: MIN_TOUCH_SIZE + 2 * SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
}));
