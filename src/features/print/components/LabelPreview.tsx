import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LabelLayout } from '../../../domain/labelLayout';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { IconButton } from '../../../shared/components/IconButton';
import { Typography } from '../../../shared/components/Typography';
import { joinDetails } from '../../../shared/i18n/displayText';
import { createStyleHook, RADIUS, SPACING } from '../../../shared/theme';
import { LabelView } from './LabelView';
import { ScaleToFitView } from './ScaleToFitView';

/** Shows one of `layouts` at a time, in the height that the form leaves free. */
export function LabelPreview({ layouts }: { layouts: readonly LabelLayout[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const lastIndex = layouts.length - 1;
  const index = Math.min(selectedIndex, lastIndex);
  const layout = layouts[index];

  return (
    <View style={styles.panel}>
      {layout && (
        <View
          accessible
          role="img"
          aria-label={joinDetails([
            t('print.preview.label'),
            layout.procedureTitle,
            layout.stepTitle,
            layout.note,
          ])}
          style={styles.image}
        >
          <ScaleToFitView>
            <LabelView layout={layout} />
          </ScaleToFitView>
        </View>
      )}
      {layouts.length > 1 && (
        <CappedTextView style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('print.preview.previous')}
            disabled={index === 0}
            onPress={() => setSelectedIndex(index - 1)}
          />
          <Typography variant="caption" isSecondary isCentered style={styles.position}>
            {t('print.preview.position', { number: index + 1, total: layouts.length })}
          </Typography>
          <IconButton
            icon="chevron-right"
            label={t('print.preview.next')}
            disabled={index === lastIndex}
            onPress={() => setSelectedIndex(index + 1)}
          />
        </CappedTextView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    flexGrow: 1,
    minHeight: 240,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surfaceAlt,
  },
  image: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  position: { flex: 1 },
}));
