import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRootNavigation } from '../routes';
import { createStyleHook, SPACING } from '../theme';
import { CappedTextView } from './CappedTextView';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface BarHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` suits a flow that is left as a whole. */
  dismissKind?: 'back' | 'close';
  /** Goes back by default. */
  onDismiss?: () => void;
  actions?: ReactNode;
}

export function BarHeader(props: BarHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <StandaloneBarHeader {...props} onDismiss={props.onDismiss ?? (() => navigation.goBack())} />
  );
}

/** A BarHeader for screens outside the navigator. */
export function StandaloneBarHeader({
  title,
  subtitle,
  dismissKind = 'back',
  onDismiss,
  actions,
}: BarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <CappedTextView style={[styles.bar, { paddingTop: top + SPACING.md }]}>
      <FocusedStatusBar />
      <IconButton
        icon={dismissKind === 'back' ? 'arrow-left' : 'x'}
        label={t(`common.${dismissKind}`)}
        onPress={onDismiss}
      />
      <View style={styles.titles}>
        <Typography variant="barTitle" role="heading" numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" isSecondary numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {actions}
    </CappedTextView>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  titles: { flex: 1 },
}));
