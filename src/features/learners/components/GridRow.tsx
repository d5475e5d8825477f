import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProcedureProgress } from '../../../domain/learners';
import { PillRow } from '../../../shared/components/Pill';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { ReviewPill, StatusPill } from '../../../shared/procedures/StatusPills';
import { SPACING } from '../../../shared/theme';
import { COLUMN_GAP, type GridLayout } from './GridColumnHeaders';

const DATE_FIELDS = ['learnedAt', 'completedAt'] as const;

interface GridRowProps extends ProcedureProgress, GridLayout {
  onPress: (procedureId: string) => void;
}

export const GridRow = memo(function ProcedureProgressRow({
  procedure,
  progress,
  dateColumnWidth,
  isStacked,
  onPress,
}: GridRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dateCells = DATE_FIELDS.map((field) => {
    const timestamp = progress?.[field];
    const date = timestamp ? formatDate(timestamp) : undefined;
    return { field, date, label: date && t(`learners.grid.${field}`, { date }) };
  });

  return (
    <Touchable style={styles.row} onPress={() => onPress(procedure.id)}>
      <View style={styles.columns}>
        <Typography variant="cardTitle" style={styles.title}>
          {procedure.title.trim()}
        </Typography>
        {!isStacked &&
          dateCells.map(({ field, date, label }) => (
            <Typography
              key={field}
              variant="caption"
              isSecondary
              aria-label={label}
              aria-hidden={!date}
              style={{ width: dateColumnWidth }}
            >
              {date ?? '—'}
            </Typography>
          ))}
      </View>
      <PillRow>
        <StatusPill progress={progress} />
        <ReviewPill procedure={procedure} progress={progress} />
      </PillRow>
      {isStacked && dateCells.some((cell) => cell.label) && (
        <View style={styles.stackedDates}>
          {dateCells
            .filter((cell) => cell.label)
            .map(({ field, label }) => (
              <Typography key={field} variant="caption" isSecondary style={styles.stackedDate}>
                {label}
              </Typography>
            ))}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: COLUMN_GAP },
  title: { flex: 1 },
  stackedDates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  stackedDate: { maxWidth: '100%' },
});
