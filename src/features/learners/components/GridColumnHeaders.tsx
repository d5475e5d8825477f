import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';

export const COLUMN_GAP = SPACING.sm;
/** Beyond this share of a row, the two date columns leave too little for the titles. */
const MAX_DATE_COLUMNS_FRACTION = 0.58;

export interface GridLayout {
  dateColumnWidth: number;
  /** The dates stand under the title, each with its label. */
  isStacked: boolean;
}

export const INITIAL_GRID_LAYOUT: GridLayout = { dateColumnWidth: 70, isStacked: false };

interface GridColumnHeadersProps {
  layout: GridLayout;
  onLayoutChange: (layout: GridLayout) => void;
}

/**
 * "Completed" is the wider date header in every language, so its measured width sizes both date
 * columns at any text size. In the stacked layout the headers stay mounted, unseen, to be measured.
 */
export function GridColumnHeaders({
  layout,
  onLayoutChange,
}: GridColumnHeadersProps): ReactElement {
  const { t } = useTranslation();

  function measureLastColumn({ nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    const rowWidth = x + width;
    onLayoutChange({
      dateColumnWidth: width,
      isStacked: 2 * (width + COLUMN_GAP) > rowWidth * MAX_DATE_COLUMNS_FRACTION,
    });
  }

  return (
    <View aria-hidden style={layout.isStacked && styles.collapsed}>
      <View style={styles.row}>
        <Typography variant="caption" isSecondary numberOfLines={1} style={styles.titleColumn}>
          {t('learners.grid.procedure')}
        </Typography>
        <Typography variant="caption" isSecondary style={{ width: layout.dateColumnWidth }}>
          {t('common.status.learned')}
        </Typography>
        <View onLayout={measureLastColumn}>
          <Typography variant="caption" isSecondary>
            {t('common.status.completed')}
          </Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: COLUMN_GAP, paddingVertical: SPACING.md },
  titleColumn: { flex: 1 },
});
