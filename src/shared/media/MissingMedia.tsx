import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaKind } from '../../domain/media';
import { IconTile } from '../components/IconTile';
import { Typography } from '../components/Typography';
import { createStyleHook, RADIUS, SPACING } from '../theme';

export const MISSING_ICON_BY_KIND = {
  photo: 'camera-off',
  video: 'video-off',
  audio: 'mic-off',
} as const;

export function MissingMedia({ kind }: { kind: MediaKind }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <IconTile icon={MISSING_ICON_BY_KIND[kind]} tone="neutral" />
      <View style={styles.texts}>
        <Typography variant="cardTitle">{t('media.missing.title')}</Typography>
        <Typography variant="caption" isSecondary>
          {t(`media.missing.${kind}`)}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  texts: { flex: 1 },
}));
