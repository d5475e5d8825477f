import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillRow } from '../../../shared/components/Pill';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';

interface HistoryRowProps {
  name: string;
  details: string;
  onPress?: () => void;
  /** Status pills. They move below the text when the row is too narrow for both. */
  children: ReactNode;
}

export function HistoryRow({ name, details, onPress, children }: HistoryRowProps): ReactElement {
  const content = (
    <>
      <View style={styles.cell}>
        <Typography variant="cardTitle">{name}</Typography>
        <Typography variant="caption" isSecondary>
          {details}
        </Typography>
      </View>
      <View style={styles.cell}>
        <PillRow>{children}</PillRow>
      </View>
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: 6,
    paddingVertical: 10,
  },
  cell: { maxWidth: '100%' },
});
