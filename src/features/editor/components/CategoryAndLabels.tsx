import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProcedureFields } from '../../../domain/procedureFields';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';
import type { Autosave } from '../services/Autosave';
import { CategoryPicker } from './CategoryPicker';
import { LabelChips } from './LabelChips';

interface CategoryAndLabelsProps extends Pick<ProcedureFields, 'categoryId' | 'labels'> {
  autosave: Autosave<ProcedureFields>;
}

function CategoryAndLabelsContent({
  categoryId,
  labels,
  autosave,
}: CategoryAndLabelsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Typography variant="caption" isSecondary>
        {t('editor.procedure.categoryAndLabels')}
      </Typography>
      <View style={styles.chips}>
        <CategoryPicker
          categoryId={categoryId}
          onChange={(nextCategoryId) => autosave.updateAndFlush({ categoryId: nextCategoryId })}
        />
        <LabelChips
          labels={labels}
          onChange={(nextLabels) => autosave.updateAndFlush({ labels: nextLabels })}
        />
      </View>
    </View>
  );
}

/** Memoized, so that typing in the form renders no chip. */
export const CategoryAndLabels = memo(CategoryAndLabelsContent);

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
});
