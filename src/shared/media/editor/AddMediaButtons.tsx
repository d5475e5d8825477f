import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { StepLocation } from '../../../domain/steps';
import { CappedTextView } from '../../components/CappedTextView';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useRootNavigation } from '../../routes';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../theme';

const ACTIONS = [
  { name: 'takePhoto', icon: 'camera', route: 'PhotoCapture' },
  { name: 'recordVideo', icon: 'video', route: 'VideoCapture' },
  { name: 'recordVoice', icon: 'mic', route: 'VoiceCapture' },
  { name: 'pickFromGallery', icon: 'image', route: null },
] as const;

interface AddMediaButtonsProps {
  location: StepLocation;
  isDisabled: boolean;
  onPickFromGallery: () => void;
}

export function AddMediaButtons({
  location,
  isDisabled,
  onPickFromGallery,
}: AddMediaButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useRootNavigation();
  const disabledColor = isDisabled ? palette.placeholder : undefined;

  function startAction({ route }: (typeof ACTIONS)[number]): void {
    Keyboard.dismiss();
    if (route) {
      navigation.navigate(route, location);
    } else {
      onPickFromGallery();
    }
  }

  return (
    <CappedTextView style={styles.row}>
      {ACTIONS.map((action) => (
        <Touchable
          key={action.name}
          aria-label={t(`media.${action.name}`)}
          disabled={isDisabled}
          onPress={() => startAction(action)}
          style={[styles.button, isDisabled && styles.disabled]}
        >
          <Icon name={action.icon} color={disabledColor ?? palette.tones.accent.foreground} />
          <Typography variant="caption" color={disabledColor} isCentered style={styles.label}>
            {t(`media.${action.name}`)}
          </Typography>
        </Touchable>
      ))}
    </CappedTextView>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  // Narrow enough that every label takes two lines.
  label: { maxWidth: 64 },
  disabled: { backgroundColor: palette.surfaceAlt },
}));
