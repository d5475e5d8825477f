import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PrintTarget } from '../../../domain/printLabels';
import type { Step } from '../../../domain/records';
import { Icon } from '../../../shared/components/Icon';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { joinDetails } from '../../../shared/i18n/displayText';
import { createStyleHook, INPUT_HEIGHT, RADIUS, SPACING } from '../../../shared/theme';

interface TargetOption {
  target: PrintTarget;
  title: string;
  subtitle?: string;
}

interface TargetFieldProps {
  steps: readonly Step[];
  target: PrintTarget;
  onChange: (target: PrintTarget) => void;
}

function getTargetKey(target: PrintTarget): string {
  return target.kind === 'step' ? target.stepId : target.kind;
}

function listTargetOptions(t: TFunction, steps: readonly Step[]): TargetOption[] {
  return [
    {
      target: { kind: 'procedure' },
      title: t('print.target.procedure'),
      subtitle: t('print.labelCount', { count: 1 }),
    },
    {
      target: { kind: 'everyStep' },
      title: t('print.target.everyStep'),
      subtitle: t('print.labelCount', { count: steps.length }),
    },
    ...steps.map<TargetOption>((step) => ({
      target: { kind: 'step', stepId: step.id },
      title: joinDetails([t('common.stepNumber', { number: step.index + 1 }), step.title.trim()]),
      subtitle: step.highlighted ? t('common.warning.marker') : undefined,
    })),
  ];
}

export function TargetField({ steps, target, onChange }: TargetFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('print.target.label');
  const options = listTargetOptions(t, steps);
  const selectedOption = options.find(
    (option) => getTargetKey(option.target) === getTargetKey(target),
  );

  return (
    <View style={styles.field}>
      <Typography variant="caption" isSecondary aria-hidden>
        {label}
      </Typography>
      <Touchable
        aria-label={`${label}: ${selectedOption?.title}`}
        style={styles.box}
        onPress={() => setIsSheetOpen(true)}
      >
        <Typography variant="bodyStrong" style={styles.value}>
          {selectedOption?.title}
        </Typography>
        <Icon name="chevron-down" />
      </Touchable>
      {isSheetOpen && (
        <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
          {options.map((option) => (
            <SelectionRow
              key={getTargetKey(option.target)}
              kind="radio"
              title={option.title}
              subtitle={option.subtitle}
              isSelected={option === selectedOption}
              onPress={() => {
                setIsSheetOpen(false);
                onChange(option.target);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  value: { flex: 1 },
}));
