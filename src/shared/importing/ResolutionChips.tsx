import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONFLICT_RESOLUTIONS, type ConflictResolution } from '../../domain/import/importChoices';
import { Chip } from '../components/Chip';

interface ResolutionChipsProps {
  /** Names the radio group. */
  label: string;
  resolution: ConflictResolution | undefined;
  onSelect: (resolution: ConflictResolution) => void;
}

export function ResolutionChips({
  label,
  resolution,
  onSelect,
}: ResolutionChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={choiceStyles.row}>
      {CONFLICT_RESOLUTIONS.map((option) => (
        <Chip
          key={option}
          label={t(`importing.resolution.${option}`)}
          isSelected={option === resolution}
          style={choiceStyles.chip}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

export const choiceStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { flexGrow: 1 },
});
