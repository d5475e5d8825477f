import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../theme';
import { CappedTextView } from './CappedTextView';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Typography } from './Typography';

interface GradientHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function GradientHeader({
  title,
  subtitle,
  actions,
  children,
}: GradientHeaderProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={palette.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.gradient}
    >
      <FocusedStatusBar isOnDarkSurface />
      <CappedTextView style={[styles.content, { paddingTop: top + SPACING.md }]}>
        {title !== undefined && (
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Typography variant="screenTitle" role="heading" color={palette.onHeader}>
                {title}
              </Typography>
              {subtitle !== undefined && (
                <Typography variant="caption" color={palette.onHeaderSecondary}>
                  {subtitle}
                </Typography>
              )}
            </View>
            {actions}
          </View>
        )}
        {children}
      </CappedTextView>
    </LinearGradient>
  );
}

/** The translucent card inside a GradientHeader. */
export function HeaderPanel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...viewProps} />;
}

const useStyles = createStyleHook((palette) => ({
  gradient: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: palette.headerGradient[2],
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 44 },
  titles: { flex: 1 },
  panel: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.headerBorder,
    backgroundColor: palette.headerSurface,
  },
}));
