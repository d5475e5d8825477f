import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Procedure } from '../../../domain/records';
import { PillRow } from '../../../shared/components/Pill';
import { Typography } from '../../../shared/components/Typography';
import { LabelPills } from '../../../shared/procedures/LabelPills';
import { SPACING } from '../../../shared/theme';

/** The description and labels. Draws nothing when there are neither. */
export function ProcedureOverview({ procedure }: { procedure: Procedure }): ReactElement | null {
  const { labels } = procedure;
  const description = procedure.description.trim();
  if (!description && labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.overview}>
      {description ? <Typography isSecondary>{description}</Typography> : null}
      {labels.length > 0 && (
        <PillRow>
          <LabelPills labels={labels} />
        </PillRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.sm } });
