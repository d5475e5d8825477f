import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../../shared/theme';

interface VoiceStageProps {
  icon: IconName;
  message: string;
  children: ReactNode;
}

/** What a voice note shows where a photo or video shows its picture. */
export function VoiceStage({ icon, message, children }: VoiceStageProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <LinearGradient colors={palette.headerGradient} style={styles.stage}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.halo}>
          <View style={styles.disc}>
            <Icon name={icon} size={32} color={palette.headerAccent} />
          </View>
        </View>
        <Typography color={palette.onHeader} isCentered>
          {message}
        </Typography>
        {children}
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = createStyleHook((palette) => ({
  stage: { flex: 1, borderRadius: RADIUS.sheet },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.md,
  },
  halo: {
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: palette.headerSurface,
  },
  disc: { padding: SPACING.xl, borderRadius: RADIUS.round, backgroundColor: palette.headerSurface },
}));
