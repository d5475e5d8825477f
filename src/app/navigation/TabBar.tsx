import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { Typography } from '../../shared/components/Typography';
import type { TabParamList } from '../../shared/routes';
import {
  createStyleHook,
  MAX_TAB_LABEL_FONT_SCALE,
  RADIUS,
  SPACING,
  usePalette,
} from '../../shared/theme';

const TABS = {
  Library: { icon: 'book-open', labelKey: 'common.tabs.library' },
  Training: { icon: 'award', labelKey: 'common.tabs.training' },
  Scan: { icon: 'maximize', labelKey: 'common.tabs.scan' },
  Settings: { icon: 'settings', labelKey: 'common.tabs.settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? palette.tones.accent.foreground : palette.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(labelKey)}
            style={styles.tab}
            onPress={() => {
              // Lists listen for this event to scroll to their top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <Typography
              variant="pill"
              color={color}
              maxFontSizeMultiplier={MAX_TAB_LABEL_FONT_SCALE}
            >
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  selectedIndicator: { backgroundColor: palette.tones.accent.background },
}));
