import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Category, Procedure } from '../../../domain/records';
import { GradientHeader } from '../../../shared/components/GradientHeader';
import { Typography } from '../../../shared/components/Typography';
import { getProcedureTitle, joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { getTitleVariant } from '../../../shared/procedures/getTitleVariant';
import { createStyleHook, MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../shared/theme';

const OVERSCROLL_HEIGHT = 1000;

interface ProcedureHeaderProps {
  procedure: Procedure;
  category: Category | undefined;
  children: ReactNode;
}

export function ProcedureHeader({
  procedure,
  category,
  children,
}: ProcedureHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { formatDate } = useFormatters();
  const title = getProcedureTitle(t, procedure);

  return (
    <>
      <View style={styles.overscroll} />
      <GradientHeader>
        <View style={styles.titles}>
          <Typography variant="caption" color={palette.onHeaderSecondary}>
            {joinDetails([
              category?.name ?? t('common.uncategorized'),
              t('viewer.updated', { date: formatDate(procedure.updatedAt) }),
            ])}
          </Typography>
          <Typography variant={getTitleVariant(title)} role="heading" color={palette.onHeader}>
            {title}
          </Typography>
        </View>
        {children}
      </GradientHeader>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  // Continues the header while iOS bounces the page past its top.
  overscroll: {
    height: OVERSCROLL_HEIGHT,
    marginTop: -OVERSCROLL_HEIGHT,
    backgroundColor: palette.headerGradient[0],
  },
  // The toolbar's buttons lie over this margin.
  titles: { gap: 2, marginTop: MIN_TOUCH_SIZE + SPACING.md },
}));
