import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShopTotals } from '../../../domain/shopTotals';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { ListGroup } from '../../../shared/components/ListRow';
import { Typography } from '../../../shared/components/Typography';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { SPACING } from '../../../shared/theme';

const ROW_NAMES = [
  'procedureCount',
  'stepCount',
  'mediaItemCount',
  'learnerCount',
  'progressCount',
  'lastEditedAt',
] as const;

interface TotalsColumn {
  title: string;
  totals: ShopTotals;
}

/** What a backup holds, beside what the phone holds if that is known. */
export function TotalsTable({ columns }: { columns: readonly TotalsColumn[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatValue(value: ShopTotals[keyof ShopTotals]): string {
    return typeof value === 'string' ? formatDate(value) : String(value ?? '—');
  }

  return (
    <CappedTextView>
      <ListGroup>
        <View aria-hidden style={styles.row}>
          <View style={styles.name} />
          {columns.map(({ title }) => (
            <Typography key={title} variant="pill" isSecondary style={styles.value}>
              {title}
            </Typography>
          ))}
        </View>
        {ROW_NAMES.map((name) => {
          const rowTitle = t(`backup.totals.${name}`);
          const cells = columns.map(({ title, totals }) => ({
            title,
            text: formatValue(totals[name]),
          }));
          const description = cells.map(({ title, text }) => `${title}: ${text}`).join(', ');
          return (
            <View
              key={name}
              accessible
              aria-label={`${rowTitle}. ${description}`}
              style={styles.row}
            >
              <Typography variant="caption" isSecondary style={styles.name}>
                {rowTitle}
              </Typography>
              {cells.map(({ title, text }) => (
                <Typography key={title} variant="chip" style={styles.value}>
                  {text}
                </Typography>
              ))}
            </View>
          );
        })}
      </ListGroup>
    </CappedTextView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 6 },
  name: { flex: 4 },
  value: { flex: 3, textAlign: 'right' },
});
