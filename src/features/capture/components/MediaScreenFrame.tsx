import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { FocusedStatusBar } from '../../../shared/components/FocusedStatusBar';
import { IconButton } from '../../../shared/components/IconButton';
import { Typography } from '../../../shared/components/Typography';
import { useRootNavigation } from '../../../shared/routes';
import { createStyleHook, SPACING, usePalette } from '../../../shared/theme';

interface MediaScreenFrameProps {
  title: string;
  subtitle: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The black frame of the camera, the recorder and the full-screen viewer. */
export function MediaScreenFrame({
  title,
  subtitle,
  footer,
  children,
}: MediaScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useRootNavigation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <CappedTextView style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <FocusedStatusBar isOnDarkSurface />
      <View style={styles.header}>
        <IconButton
          variant="header"
          icon="x"
          label={t('common.close')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <View style={styles.titles}>
          <Typography variant="barTitle" role="heading" color={palette.onMedia} numberOfLines={1}>
            {title}
          </Typography>
          <Typography variant="caption" color={palette.onHeaderSecondary} numberOfLines={1}>
            {subtitle}
          </Typography>
        </View>
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </CappedTextView>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.mediaBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  body: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
