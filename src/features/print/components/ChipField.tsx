import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../shared/components/Chip';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A single choice. The chips share one row, and wrap in two equal halves when they must. */
export function ChipField<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChipFieldProps<Value>): ReactElement {
  const middleIndex = Math.ceil(options.length / 2);
  const halves = [options.slice(0, middleIndex), options.slice(middleIndex)];
  return (
    <View>
      <Typography variant="caption" isSecondary>
        {label}
      </Typography>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {halves.map((half, index) => (
          <View key={index} style={styles.half}>
            {half.map((option) => (
              <Chip
                key={option}
                label={getOptionLabel(option)}
                isSelected={option === value}
                onPress={() => onChange(option)}
                style={styles.chip}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: SPACING.xs / 2 },
  half: { flexDirection: 'row', flexGrow: 1, columnGap: 6 },
  chip: { flexGrow: 1 },
});
