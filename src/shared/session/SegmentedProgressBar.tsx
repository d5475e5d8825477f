import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACING } from '../theme';

/** The total width of the gaps is capped, so that a long procedure leaves room for its segments. */
const MAX_TOTAL_GAP_WIDTH = 64;

export interface SegmentedProgressBarProps {
  /** The steps or questions, one segment each. */
  pages: readonly { id: string; highlighted?: boolean }[];
  pageIndex: number;
}

export function SegmentedProgressBar({
  pages,
  pageIndex,
}: SegmentedProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const gap = Math.min(SPACING.xs, MAX_TOTAL_GAP_WIDTH / pages.length);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('training.session.progress')}
      aria-valuemin={0}
      aria-valuemax={pages.length}
      aria-valuenow={pageIndex + 1}
      style={[styles.bar, { gap }]}
    >
      {pages.map(({ id, highlighted }, index) => (
        <View
          key={id}
          testID="progress-segment"
          style={[
            styles.segment,
            highlighted && styles.highlighted,
            index <= pageIndex && (highlighted ? styles.reachedHighlighted : styles.reached),
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'center', height: 10 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.round, backgroundColor: palette.border },
  // The extra height tells these segments apart without colour.
  highlighted: { height: 10, backgroundColor: palette.warningTrack },
  reached: { backgroundColor: palette.primary },
  reachedHighlighted: { backgroundColor: palette.warningFill },
}));
