import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  GRID_STATUS_ORDER,
  type ProcedureProgress,
  type ProgressSummary,
} from '../../../domain/learners';
import { StatTiles } from '../../../shared/components/StatTiles';
import { createStyleHook, RADIUS, SPACING } from '../../../shared/theme';
import { GridColumnHeaders, INITIAL_GRID_LAYOUT } from './GridColumnHeaders';
import { GridRow } from './GridRow';

interface ProgressGridProps {
  rows: readonly ProcedureProgress[];
  summary: ProgressSummary;
  onOpenProcedure: (procedureId: string) => void;
}

/** The list is virtualized, so its header, rows and footer each draw their part of one card. */
export function ProgressGrid({ rows, summary, onOpenProcedure }: ProgressGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [layout, setLayout] = useState(INITIAL_GRID_LAYOUT);
  const stats = GRID_STATUS_ORDER.map((status) => ({
    value: summary.countByStatus[status],
    label: t(`common.status.${status}`),
  }));

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.procedure.id}
      renderItem={({ item, index }) => (
        <View style={styles.cardSides}>
          {(index > 0 || !layout.isStacked) && <View style={styles.divider} />}
          <GridRow {...item} {...layout} onPress={onOpenProcedure} />
        </View>
      )}
      ListHeaderComponent={
        <>
          <StatTiles stats={stats} />
          <View style={[styles.cardSides, styles.cardTop]}>
            <GridColumnHeaders layout={layout} onLayoutChange={setLayout} />
          </View>
        </>
      }
      ListFooterComponent={<View style={[styles.cardSides, styles.cardBottom]} />}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { padding: SPACING.lg },
  cardSides: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  cardTop: {
    minHeight: RADIUS.card,
    marginTop: SPACING.md,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  cardBottom: {
    height: RADIUS.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, backgroundColor: palette.border },
}));
