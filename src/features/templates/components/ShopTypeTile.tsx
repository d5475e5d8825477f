import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShopType } from '../../../domain/shopTypes';
import { IconTile } from '../../../shared/components/IconTile';
import { Panel } from '../../../shared/components/Panel';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { ICON_BY_SHOP_TYPE } from '../../../shared/procedures/procedureIcons';
import { createStyleHook, RADIUS, SPACING } from '../../../shared/theme';

interface ShopTypeTileProps {
  shopType: ShopType;
  templateCount: number;
  onPress: () => void;
}

/** Half of a wrapping row, or all of it when large text needs the width. */
export function ShopTypeTile({
  shopType,
  templateCount,
  onPress,
}: ShopTypeTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable style={styles.target} onPress={onPress}>
      <Panel style={styles.tile}>
        <View style={styles.circle} />
        <IconTile icon={ICON_BY_SHOP_TYPE[shopType]} isFilled />
        <View>
          <Typography variant="barTitle">{t(`templates.shopTypes.${shopType}`)}</Typography>
          <Typography variant="caption" isSecondary>
            {t('common.procedureCount', { count: templateCount })}
          </Typography>
        </View>
      </Panel>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { minWidth: '50%', maxWidth: '100%', flexGrow: 1, padding: SPACING.md / 2 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: 156,
    padding: 14,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -32,
    right: -32,
    width: 102,
    height: 102,
    borderRadius: RADIUS.round,
    backgroundColor: palette.tones.accent.background,
  },
}));
