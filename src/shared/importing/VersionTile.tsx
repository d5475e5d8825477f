import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ProcedureContent } from '../../domain/procedureContent';
import { Typography } from '../components/Typography';
import { getProcedureTitle } from '../i18n/displayText';
import { useFormatters } from '../i18n/useFormatters';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../theme';

/** Two tiles of this width fit a card on a 320-point screen. Larger text stacks them. */
const MIN_TILE_WIDTH = 120;

interface VersionTileProps {
  label: string;
  content: ProcedureContent;
  otherContent: ProcedureContent;
}

/** One side of a conflict: when it was edited and how many steps it has. */
export function VersionTile({ label, content, otherContent }: VersionTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  const { tones } = usePalette();
  const { fontScale } = useWindowDimensions();
  const { procedure } = content;
  return (
    <View accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Typography variant="overline">{label}</Typography>
      {procedure.title !== otherContent.procedure.title && (
        <Typography variant="caption">{getProcedureTitle(t, procedure)}</Typography>
      )}
      <Typography variant="caption" isSecondary>
        {formatDateTime(procedure.updatedAt)}
      </Typography>
      <Typography variant="caption" isSecondary>
        {t('common.stepCount', { count: content.steps.length })}
      </Typography>
      {procedure.updatedAt > otherContent.procedure.updatedAt && (
        <Typography variant="pill" color={tones.accent.foreground}>
          {t('importing.editedLast')}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surfaceAlt,
  },
}));
