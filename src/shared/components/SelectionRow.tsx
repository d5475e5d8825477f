import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, usePalette } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionMark({ kind, isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.mark, styles[kind], isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={16} color={palette.onPrimary} />}
    </View>
  );
}

export function SelectionRow({
  kind,
  isSelected,
  ...rowProps
}: SelectionMarkProps & ListRowProps): ReactElement {
  return (
    <ListRow
      role={kind}
      aria-checked={isSelected}
      trailing={<SelectionMark kind={kind} isSelected={isSelected} />}
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.controlBorder,
  },
  radio: { borderRadius: RADIUS.round },
  checkbox: { borderRadius: 8 },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
