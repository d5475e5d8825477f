import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { createStyleHook, RADIUS, SPACING } from '../../../shared/theme';
import type { SectionRow } from '../viewmodels/libraryRows';

interface CategoryPlaceholderProps {
  row: SectionRow;
  onCreateProcedure: (categoryId?: string) => void;
}

/** The drop target of an empty category. */
export function CategoryPlaceholder({
  row: { category },
  onCreateProcedure,
}: CategoryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable style={useStyles().placeholder} onPress={() => onCreateProcedure(category?.id)}>
      <Typography variant="caption" isSecondary isCentered>
        {t(category ? 'library.category.placeholder' : 'library.category.dropHere')}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  placeholder: {
    justifyContent: 'center',
    minHeight: 56,
    marginHorizontal: SPACING.lg,
    marginVertical: 5,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlBorder,
  },
}));
