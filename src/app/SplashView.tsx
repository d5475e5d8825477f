import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { FocusedStatusBar } from '../shared/components/FocusedStatusBar';
import { createStyleHook } from '../shared/theme';

/** Continues the native launch screen while the records and fonts load. */
export function SplashView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <FocusedStatusBar isOnDarkSurface />
      <Image source={require('../../assets/icon.png')} style={styles.icon} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.headerGradient[0],
  },
  icon: { width: 128, height: 128 },
}));
