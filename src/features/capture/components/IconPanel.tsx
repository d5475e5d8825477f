import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../../shared/theme';

interface IconPanelProps {
  icon: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** Fills the media area when there is no image: for a voice note or a missing file. */
export function IconPanel({ icon, title, message, children }: IconPanelProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <LinearGradient colors={palette.headerGradient} style={styles.panel}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.outerCircle}>
          <View style={styles.innerCircle}>
            <Icon name={icon} size={32} color={palette.headerAccent} />
          </View>
        </View>
        {title !== undefined && (
          <Typography variant="heading" color={palette.onHeader} isCentered>
            {title}
          </Typography>
        )}
        <Typography color={palette.onHeader} isCentered>
          {message}
        </Typography>
        {children}
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { flex: 1, borderRadius: RADIUS.sheet },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.md,
  },
  outerCircle: {
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: palette.headerSurface,
  },
  innerCircle: {
    padding: SPACING.xl,
    borderRadius: RADIUS.round,
    backgroundColor: palette.headerSurface,
  },
}));
