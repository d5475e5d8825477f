import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

interface ButtonRowProps {
  children: ReactNode;
  /** Gives most of the free width to the last button. */
  isLastEmphasized?: boolean;
}

/** Buttons side by side, which stack when large text or a long label needs the width. */
export function ButtonRow({ children, isLastEmphasized }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            isLastEmphasized && index === buttons.length - 1 && styles.emphasized,
          ]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  emphasized: { flexGrow: 12 },
});
