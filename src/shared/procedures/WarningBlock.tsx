import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import type { Step } from '../../domain/records';
import { CappedTextView } from '../components/CappedTextView';
import { Icon } from '../components/Icon';
import { Typography } from '../components/Typography';
import { createStyleHook, FONT_FAMILY, RADIUS, SPACING, TEXT_STYLES, usePalette } from '../theme';
import { getWarningMessage } from './getWarningMessage';

interface WarningFrameProps extends ViewProps {
  /** Shown at the end of the band: a step number, a change notice or a character count. */
  annotation?: string;
  children: ReactNode;
}

/** The band and border of a warning block. The step editor puts its input inside. */
export function WarningFrame({
  annotation,
  children,
  ...viewProps
}: WarningFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onWarningFill } = usePalette();
  return (
    <View testID="warning-block" style={styles.frame} {...viewProps}>
      <CappedTextView style={styles.band}>
        <View style={styles.heading}>
          <Icon name="alert-triangle" size={17} color={onWarningFill} />
          <Typography variant="overline" color={onWarningFill} style={styles.headingText}>
            {t('common.warning.heading')}
          </Typography>
        </View>
        {annotation ? (
          <Typography variant="pill" color={onWarningFill} style={styles.annotation}>
            {annotation}
          </Typography>
        ) : null}
      </CappedTextView>
      {children}
    </View>
  );
}

interface WarningBlockProps {
  step: Step;
  annotation?: string;
  /** Reading size, for Training and Execute. */
  isLarge?: boolean;
}

/** A highlighted note as readers see it: one element for a screen reader, and never truncated. */
export function WarningBlock({ step, annotation, isLarge }: WarningBlockProps): ReactElement {
  const { t } = useTranslation();
  const textStyles = useWarningTextStyles();
  return (
    <WarningFrame accessible role="note" annotation={annotation}>
      <Typography style={[textStyles.text, isLarge && textStyles.large]}>
        {getWarningMessage(t, step)}
      </Typography>
    </WarningFrame>
  );
}

export const useWarningTextStyles = createStyleHook((palette) => ({
  text: {
    ...TEXT_STYLES.bodyStrong,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    color: palette.warningBlock.foreground,
  },
  large: TEXT_STYLES.readingStrong,
}));

const useStyles = createStyleHook((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.warningFill,
    backgroundColor: palette.warningBlock.background,
  },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: SPACING.sm,
    backgroundColor: palette.warningFill,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  headingText: { flexShrink: 1, fontFamily: FONT_FAMILY.extraBold },
  annotation: { maxWidth: '100%', fontFamily: FONT_FAMILY.bold },
}));
