import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getVisibleBody } from '../../domain/notes';
import type { Step } from '../../domain/records';
import { NumberTile } from '../components/NumberTile';
import { Panel } from '../components/Panel';
import { Typography } from '../components/Typography';
import { getStepTitle } from '../i18n/displayText';
import { SPACING, usePalette } from '../theme';
import { WarningBlock } from './WarningBlock';

interface StepCardProps {
  step: Step;
  /** Outlines the step that a link or a note entry led to. */
  isTargeted?: boolean;
  /** Lets a list measure the warning block, to scroll it into view. */
  warningRef?: Ref<View>;
  /** The step's media. */
  children?: ReactNode;
}

/** A step in a scrolling list: title, warning block, text, then media. */
export function StepCard({ step, isTargeted, warningRef, children }: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const body = getVisibleBody(step);
  return (
    <Panel
      style={[
        styles.card,
        isTargeted && { borderColor: primary, boxShadow: `0 0 0 1px ${primary}` },
      ]}
    >
      <View style={styles.titleRow}>
        <NumberTile value={step.index + 1} tone={step.highlighted ? 'warning' : 'accent'} />
        <Typography variant="cardTitle" role="heading" style={styles.title}>
          {getStepTitle(t, step)}
        </Typography>
      </View>
      {step.highlighted && (
        <View ref={warningRef} collapsable={false}>
          <WarningBlock step={step} />
        </View>
      )}
      {body ? <Typography isSecondary>{body}</Typography> : null}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  title: { flex: 1, alignSelf: 'center' },
});
